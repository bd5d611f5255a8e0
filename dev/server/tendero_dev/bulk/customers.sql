-- A customer's storefront token is its id.
CREATE TEMPORARY TABLE bulk_customer AS
SELECT
    row_index,
    gen_random_uuid() AS id,
    concat_ws(
        ' ',
        pg_temp.choose_word(row_index, 11, %(first_names)s),
        pg_temp.choose_word(row_index, 12, %(last_names)s),
        pg_temp.choose_word(row_index, 13, %(last_names)s)
    ) AS full_name,
    (1700000000 + row_index)::text AS national_id,
    (990000000 + row_index)::text AS phone_digits,
    'Av. Amazonas N' || row_index AS address,
    pg_temp.choose_word(row_index, 14, %(cities)s) AS city
FROM generate_series(1, %(customer_count)s) AS row_index;

INSERT INTO customers_customer (
    id, business_id, token_digest, full_name, national_id, phone, formatted_phone, email, address, city,
    push_token, joined_at, normalized_name, normalized_city, search_text
)
SELECT
    id, %(business_id)s, encode(sha256(id::text::bytea), 'hex'), full_name, national_id, '+593' || phone_digits,
    '+593 ' || phone_digits, 'customer' || row_index || '@example.com', address, city,
    'push-' || id, now() - row_index * interval '1 minute', lower(full_name), lower(city),
    lower(concat_ws(' ', full_name, city, national_id, '593' || phone_digits, '0' || phone_digits))
FROM bulk_customer;
