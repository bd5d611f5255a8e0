import pytest

from tendero.core.text import normalize_text


@pytest.mark.parametrize("text", ["José Muñoz", "JOSE MUNOZ", " jose\u00a0 munoz\n", "Jose\u0301 Mun\u0303oz"])
def test_normalization_ignores_case_accents_and_extra_spaces(text):
    assert normalize_text(text) == "jose munoz"
