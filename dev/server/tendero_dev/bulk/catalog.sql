INSERT INTO catalog_category (id, business_id, name, normalized_name, sort)
SELECT gen_random_uuid(), %(business_id)s, name, lower(name), row_index - 1
FROM unnest(%(brands)s::text[]) WITH ORDINALITY AS brand (name, row_index);

-- One product in 12 is low or out of stock, and one in 20 is priced below cost.
CREATE TEMPORARY TABLE bulk_product AS
SELECT
    row_index,
    gen_random_uuid() AS id,
    brand,
    concat_ws(' ', pg_temp.choose_word(row_index, 1, %(products)s), brand, row_index, 'g') AS name,
    (7861000000000 + row_index)::text AS barcode,
    cost_price,
    round(cost_price * (95 + pg_temp.choose_number(row_index, 2, 80)) / 100, 2) AS sale_price,
    pg_temp.choose_number(row_index, 3, 96) - 3 AS stock
FROM generate_series(1, %(product_count)s) AS row_index, LATERAL (
    SELECT
        pg_temp.choose_word(row_index, 4, %(brands)s) AS brand,
        (50 + pg_temp.choose_number(row_index, 5, 2000)) * 0.01 AS cost_price
) AS product;

INSERT INTO catalog_product (
    id, business_id, category_id, name, normalized_name, barcode, normalized_barcode, photos,
    cost_price, sale_price, stock, low_stock_threshold, active, alert_started_at, updated_at
)
SELECT
    product.id, %(business_id)s, category.id, product.name, lower(product.name), barcode, lpad(barcode, 14, '0'),
    ARRAY['photos/' || md5(product.id::text) || '.jpg'],
    cost_price, sale_price, stock, 5, true, CASE WHEN stock <= 5 THEN now() - row_index * interval '1 minute' END, now()
FROM bulk_product AS product
JOIN catalog_category AS category ON category.business_id = %(business_id)s AND category.name = brand;
