-- Orders are evenly spaced over a year. The newest tenth, up to 400, are open; of the others, one in 20 is cancelled.
CREATE TEMPORARY TABLE bulk_order AS
SELECT
    number,
    gen_random_uuid() AS id,
    pg_temp.choose_number(number, 21, %(customer_count)s) AS customer_index,
    pg_temp.choose_number(number, 22, %(product_count)s) AS product_offset,
    pg_temp.choose_number(number, 23, 5) AS item_count,
    CASE
        WHEN %(order_count)s - number < least(%(order_count)s / 10, 400)
            THEN pg_temp.choose_word(number, 24, ARRAY['pending', 'in_transit'])
        WHEN pg_temp.choose_number(number, 25, 20) = 1 THEN 'cancelled'
        ELSE 'delivered'
    END AS status,
    now() - interval '365 days' * (1 - number::float / %(order_count)s) AS created_at
FROM generate_series(1, %(order_count)s) AS number;

ANALYZE bulk_product, bulk_customer, bulk_order;

CREATE TEMPORARY VIEW bulk_item AS
SELECT
    bulk_order.*, line_number, product.id AS product_id, name, sale_price, cost_price,
    pg_temp.choose_number(number, 30 + line_number, 4) AS qty
FROM bulk_order
JOIN generate_series(1, 5) AS line_number ON line_number <= item_count
JOIN bulk_product AS product ON row_index = 1 + mod(product_offset + line_number, %(product_count)s);

INSERT INTO orders_order (
    id, business_id, number, customer_id, channel, status, total, total_cost, item_count,
    notes, delivery_address, created_at, updated_at
)
SELECT
    bulk_order.id, %(business_id)s, number, customer.id, 'storefront', status, total, total_cost, item_count,
    '', address || ', ' || city, created_at, created_at
FROM bulk_order
JOIN bulk_customer AS customer ON row_index = customer_index
JOIN (
    SELECT number, sum(qty * sale_price) AS total, sum(qty * cost_price) AS total_cost FROM bulk_item GROUP BY number
) AS totals USING (number)
ORDER BY number;

INSERT INTO orders_orderitem (
    id, business_id, order_id, product_id, line_number, name_snapshot, unit_price, unit_cost, qty
)
SELECT gen_random_uuid(), %(business_id)s, id, product_id, line_number, name, sale_price, cost_price, qty
FROM bulk_item
ORDER BY number;

INSERT INTO orders_orderstatuschange (id, business_id, order_id, from_status, to_status, member_id, at)
SELECT gen_random_uuid(), %(business_id)s, id, from_status, to_status, %(member_id)s, least(created_at + delay, now())
FROM bulk_order
JOIN (
    VALUES
        ('in_transit', 'pending', 'in_transit', interval '10 minutes'),
        ('delivered', 'pending', 'in_transit', interval '10 minutes'),
        ('delivered', 'in_transit', 'delivered', interval '40 minutes'),
        ('cancelled', 'pending', 'cancelled', interval '5 minutes')
) AS history (status, from_status, to_status, delay) USING (status);

-- The ledger opens 30 days ago, with the stock that the sales since then reduce to the current figure.
INSERT INTO catalog_stockmovement (
    id, business_id, product_id, delta, stock_after, reason, note, order_id, order_number, created_at
)
WITH sale AS (
    SELECT product_id, -qty AS delta, 'order' AS reason, id AS order_id, number, created_at
    FROM bulk_item
    WHERE created_at > now() - interval '30 days' AND status <> 'cancelled'
), opening AS (
    SELECT id, stock - coalesce(sum(delta), 0), 'manual', NULL::uuid, NULL::int, now() - interval '30 days'
    FROM bulk_product LEFT JOIN sale ON product_id = id
    GROUP BY id, stock
)
SELECT
    gen_random_uuid(), %(business_id)s, product_id, delta, sum(delta) OVER (PARTITION BY product_id ORDER BY created_at),
    reason, '', order_id, number, created_at
FROM (TABLE sale UNION ALL TABLE opening) AS movement
WHERE delta <> 0
ORDER BY created_at;

DROP TABLE bulk_product, bulk_customer, bulk_order CASCADE;
