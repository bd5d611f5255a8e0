from decimal import Decimal

import pytest
from babel.numbers import format_currency
from hypothesis import given, strategies

from tendero.spreadsheets.cells import CellError, parse_cell
from tendero.spreadsheets.numbers import infer_decimal_mark


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3.50", "3.50"),
        ("3,5", "3.50"),
        (".5", "0.50"),
        ("0.500", "0.50"),
        ("1.250,00", "1250"),
        ("1,250.00", "1250"),
        ("1.250.000", "1250000"),
        ("1'000'000'000.00", "1000000000"),
        ("1\N{NARROW NO-BREAK SPACE}250,00 €", "1250"),
        ("$\N{NO-BREAK SPACE}7,80", "7.80"),
        ("RD$7.80", "7.80"),
        ("7.80 usd", "7.80"),
        ("S/ 7.80", "7.80"),
        ("Bs.50", "50"),
    ],
)
def test_unambiguous_price_needs_no_decimal_mark(text, expected):
    assert parse_cell("sale_price", text, None) == Decimal(expected)


@given(
    amount=strategies.decimals(min_value=0, max_value="9999999999.99", places=2),
    locale=strategies.sampled_from(["en_US", "es_ES", "es_MX", "es_CO", "es_EC", "fr_FR"]),
)
def test_price_formatted_for_a_locale_is_read_back(amount, locale):
    assert parse_cell("sale_price", format_currency(amount, "EUR", locale=locale), None) == amount


@pytest.mark.parametrize("text", ["-3", "\N{MINUS SIGN}3", "'-3", "(3)", "3-", "-3.0"])
def test_negative_stock_is_read_in_each_notation(text):
    assert parse_cell("stock", text, None) == -3


@pytest.mark.parametrize(("decimal_mark", "expected"), [(".", "12.5"), (",", "12500")])
def test_decimal_mark_decides_an_ambiguous_number(decimal_mark, expected):
    assert parse_cell("sale_price", "12.500", decimal_mark) == Decimal(expected)


def test_decimal_mark_does_not_affect_an_unambiguous_number():
    assert parse_cell("sale_price", "3.50", ",") == Decimal("3.50")


@pytest.mark.parametrize(
    ("texts", "expected"),
    [(["5.00", "50.000"], "."), (["1.250.000"], ","), (["12.500", "7"], None), (["5.00", "5,00"], None)],
)
def test_decimal_mark_is_inferred_only_from_consistent_numbers(texts, expected):
    assert infer_decimal_mark(texts) == expected


@pytest.mark.parametrize(
    "cell",
    [
        Decimal(7861000000011),
        "7861000000011.0",
        "7,861,000,000,011",
        "7.861000000011E+12",
        "'7861000000011",
        '="7861000000011"',
    ],
)
def test_barcode_formatted_as_a_number_is_restored(cell):
    assert parse_cell("barcode", cell, None) == "7861000000011"


@pytest.mark.parametrize("text", ["036000291452", "12E3", "AB-1.0"])
def test_text_barcode_is_kept(text):
    assert parse_cell("barcode", text, None) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Sí", True), ("TRUE", True), ("1.0", True), ("N", False), ("draft", False), ("-1", False)],
)
def test_active_is_read_in_both_languages(text, expected):
    assert parse_cell("active", text, None) is expected


@pytest.mark.parametrize(
    ("field_name", "cell", "expected_code"),
    [
        ("sale_price", "variable", "invalid_number"),
        ("sale_price", "NaN", "invalid_number"),
        ("sale_price", "1.2.3", "invalid_number"),
        ("sale_price", "2 x 5", "invalid_number"),
        ("sale_price", "12.500", "ambiguous_number"),
        ("sale_price", "-1", "negative_number"),
        ("sale_price", "10000000000", "number_too_large"),
        ("sale_price", "0.125", "too_many_decimals"),
        ("sale_price", "#¡DIV/0!", "formula_error"),
        ("stock", "2.5", "not_an_integer"),
        ("stock", "1000001", "number_too_large"),
        ("low_stock_threshold", "10000", "number_too_large"),
        ("name", "#REF!", "formula_error"),
        ("category", "x" * 81, "text_too_long"),
        ("barcode", "7.861E+12", "rounded_barcode"),
        ("barcode", "7,86101E+12", "rounded_barcode"),
        ("barcode", Decimal(7861010000000), "rounded_barcode"),
        ("active", "maybe", "invalid_boolean"),
        ("id", "11", "invalid_id"),
    ],
)
def test_invalid_cell_raises_its_problem_code(field_name, cell, expected_code):
    with pytest.raises(CellError) as error:
        parse_cell(field_name, cell, None)

    assert error.value.code == expected_code
