import pytest

from tendero.testing.clients import create_staff_client
from tendero.testing.factories import CustomerFactory
from tendero.testing.lists import list_rows, list_values

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def customer(business):
    CustomerFactory(business=business, full_name="Ana Paz", city="Quito", phone="+593987000000")
    return CustomerFactory(
        business=business,
        full_name="José Muñoz",
        city="Santo Domingo",
        national_id="17.555.888-2",
        phone="+593991234567",
    )


def search_names(client, search):
    return list_values(client, "/customers", "full_name", search=search)


@pytest.mark.parametrize("search", ["munoz jose", "JOSÉ", "jose\u0301", " muñ  jo ", "Muñoz,José"])
def test_search_matches_name_terms_in_any_form_and_order(owner_client, search):
    assert search_names(owner_client, search) == ["José Muñoz"]


@pytest.mark.parametrize("search", ["+593991234567", "+593 (99) 123-4567", "099 123 4567", "0991234567", "4567"])
def test_search_matches_any_form_of_the_phone(owner_client, search):
    assert search_names(owner_client, search) == ["José Muñoz"]


@pytest.mark.parametrize("search", ["SANTO domingo", "domingo jose 4567"])
def test_search_matches_the_city(owner_client, search):
    assert search_names(owner_client, search) == ["José Muñoz"]


@pytest.mark.parametrize(
    ("national_id", "search"),
    [
        ("24.680.135-7", "246801357"),
        ("246801357", "24.680.135-7"),
        ("24 680 135", "24-680-135"),
        ("V-24.680.135", "v 24680135"),
        ("24680135 Z", "24680135z"),
        ("QQ 24 68 01 C", "QQ246801C"),
    ],
)
def test_search_matches_the_id_number_whatever_its_punctuation(business, owner_client, national_id, search):
    CustomerFactory(business=business, full_name="Luis", national_id=national_id)

    assert search_names(owner_client, search) == ["Luis"]


@pytest.mark.parametrize(
    ("full_name", "search"),
    [
        ("García López", "garcia-lopez"),
        ("García-López", "lopez garcia"),
        ("O'Brien", "obrien"),
        ("O'Brien", "o\u2019bri"),
    ],
)
def test_search_matches_a_name_whatever_its_punctuation(business, owner_client, full_name, search):
    CustomerFactory(business=business, full_name=full_name)

    assert search_names(owner_client, search) == [full_name]


@pytest.mark.parametrize("search", ["jose quito", "semu", "%", "_"])
def test_search_needs_a_match_for_every_term(owner_client, search):
    assert search_names(owner_client, search) == []


def test_search_finds_an_updated_profile(owner_client, customer_client):
    customer_client.patch("/storefront/me", {"city": "Cuenca"})

    assert search_names(owner_client, "cuenca") == ["José Muñoz"]


def test_name_search_shows_only_name_and_city(business, customer):
    rows = list_rows(create_staff_client(business, "orders"), "/customers/names", search="munoz")

    assert rows == [{"id": str(customer.id), "full_name": "José Muñoz", "city": "Santo Domingo"}]


@pytest.mark.parametrize("search", ["991234567", "175558882"])
def test_name_search_does_not_match_hidden_fields(business, search):
    assert list_rows(create_staff_client(business, "orders"), "/customers/names", search=search) == []
