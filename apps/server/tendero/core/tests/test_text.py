import pytest

from tendero.core.text import normalize_text


@pytest.mark.parametrize("text", ["José Muñoz", "JOSE MUNOZ", " jose\u00a0 munoz\n", "Jose\u0301 Mun\u0303oz"])
def test_normalization_ignores_case_accents_and_extra_spaces(text):
    assert normalize_text(text) == "jose munoz"


@pytest.mark.parametrize("text", ["Lay\u2019s 9\u201d", "Lay\u2018s 9\u201c", 'Lay\u00b4s 9"'], ids=ascii)
def test_normalization_converts_typographic_quotes_to_ascii(text):
    assert normalize_text(text) == "lay's 9\""
