-- A row's values come from a hash of its index, so they vary between rows and are the same in every run.
CREATE FUNCTION pg_temp.choose_number(row_index bigint, salt int, upper_bound int) RETURNS int
IMMUTABLE RETURN 1 + abs(mod(hashint8extended(row_index, salt), upper_bound));

CREATE FUNCTION pg_temp.choose_word(row_index bigint, salt int, words text[]) RETURNS text
IMMUTABLE RETURN words[pg_temp.choose_number(row_index, salt, cardinality(words))];
