import pytest

from tendero.testing.requests import get_field_error_codes, get_status_and_code

pytestmark = pytest.mark.django_db

VALID_BODY = '{"name": "Café"}'.encode()


def post_category(client, body, content_type="application/json"):
    return client.generic("POST", "/categories", body, content_type)


def test_body_of_one_megabyte_is_accepted(owner_client):
    assert post_category(owner_client, VALID_BODY.ljust(2**20)).status_code == 201


def test_larger_body_is_refused_with_the_limit(owner_client):
    response = post_category(owner_client, VALID_BODY.ljust(2**20 + 1))

    assert (response.status_code, response.json()["detail"]) == (413, "The JSON body exceeds the limit of 1 MB")


@pytest.mark.parametrize(
    "body",
    [b'{"name":', b'{"name": NaN}', b'{"name": "\xff"}', b"[" * 100_000, b"9" * 5000],
    ids=["truncated", "NaN", "invalid UTF-8", "deep nesting", "long integer"],
)
def test_malformed_json_is_a_parse_error(owner_client, body):
    assert get_status_and_code(post_category(owner_client, body)) == (400, "parse_error")


@pytest.mark.parametrize("body", [b"null", b"[]", b'"text"', b"1"])
def test_body_must_be_an_object(owner_client, body):
    assert get_status_and_code(post_category(owner_client, body)) == (400, "invalid")


@pytest.mark.parametrize("body", [rb'{"name": "a\u0000"}', rb'{"name": "a\ud800"}'])
def test_text_that_postgresql_cannot_store_names_its_field(owner_client, body):
    assert list(get_field_error_codes(post_category(owner_client, body))) == ["name"]


@pytest.mark.parametrize("charset", ["latin-1", "hex", "zlib"])
def test_json_is_utf_8_whatever_the_declared_charset(owner_client, charset):
    assert post_category(owner_client, VALID_BODY, f"application/json; charset={charset}").json().get("name") == "Café"
