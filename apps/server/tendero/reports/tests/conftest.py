import pytest

from tendero.testing.factories import ProductFactory


@pytest.fixture
def product(business):
    return ProductFactory(business=business, name="Cola", stock=10)
