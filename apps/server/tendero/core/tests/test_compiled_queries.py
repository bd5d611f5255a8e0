import pytest
from django.db.models import F

from tendero.accounts.models import Business
from tendero.catalog.models import Category, Product
from tendero.core.compiled_queries import CompiledQuery, Parameter
from tendero.core.models import IdempotencyRecord
from tendero.core.tenancy import bypass_row_security, use_tenant
from tendero.testing.factories import CategoryFactory, ProductFactory
from tendero.testing.roles import use_application_role

pytestmark = pytest.mark.django_db

# PostgreSQL considers reusing a prepared statement's plan from its sixth execution.
GENERIC_PLAN_EXECUTION_COUNT = 8
PRODUCT_QUERY = CompiledQuery(
    Product.objects.filter(name=Parameter("name")).annotate(doubled_stock=F("stock") * 2),
    related_models={"category": Category, "category__business": Business},
)


def get_field_values(instance):
    return {field.name: getattr(instance, field.attname) for field in instance._meta.concrete_fields}


def test_instance_has_the_values_that_a_queryset_returns():
    ProductFactory(name="Rice", photos=["photos/rice.jpg"])

    [product] = PRODUCT_QUERY.fetch_instances(name="Rice")

    assert get_field_values(product) == get_field_values(Product.objects.get())


def test_instance_has_the_annotations():
    ProductFactory(name="Rice", stock=4)

    [product] = PRODUCT_QUERY.fetch_instances(name="Rice")

    assert product.doubled_stock == 8


def test_related_models_come_from_the_same_query(business, django_assert_num_queries):
    ProductFactory(name="Rice", business=business, category=CategoryFactory(business=business))

    with django_assert_num_queries(1):
        [product] = PRODUCT_QUERY.fetch_instances(name="Rice")
        assert product.category.business.name == business.name


def test_null_relation_is_none():
    ProductFactory(name="Rice", category=None)

    [product] = PRODUCT_QUERY.fetch_instances(name="Rice")

    assert product.category is None


def test_repeated_call_reads_the_current_rows():
    PRODUCT_QUERY.fetch_instances(name="Rice")
    product = ProductFactory(name="Rice")

    assert PRODUCT_QUERY.fetch_instances(name="Rice") == [product]


def test_parameter_with_sql_punctuation_stays_text():
    product = ProductFactory(name="Baker's 100%s; --")

    assert PRODUCT_QUERY.fetch_instances(name=product.name) == [product]


def test_row_security_hides_other_tenants():
    own_product, _ = ProductFactory.create_batch(2, name="Rice")

    with use_application_role(), use_tenant(own_product.business_id):
        assert PRODUCT_QUERY.fetch_instances(name="Rice") == [own_product]


def test_lookup_across_tenants_bypasses_row_security():
    products = ProductFactory.create_batch(2, name="Rice")

    with use_application_role(), bypass_row_security():
        assert set(PRODUCT_QUERY.fetch_instances(name="Rice")) == set(products)


def test_row_security_applies_to_a_statement_prepared_during_a_bypass():
    ProductFactory(name="Rice")

    with use_application_role():
        with bypass_row_security():
            for _ in range(GENERIC_PLAN_EXECUTION_COUNT):
                PRODUCT_QUERY.fetch_instances(name="Rice")

        assert PRODUCT_QUERY.fetch_instances(name="Rice") == []


def test_prepared_statement_follows_the_current_tenant():
    products = ProductFactory.create_batch(GENERIC_PLAN_EXECUTION_COUNT, name="Rice")

    for product in products:
        with use_application_role(), use_tenant(product.business_id):
            assert PRODUCT_QUERY.fetch_instances(name="Rice") == [product]


def test_json_field_is_decoded(business):
    IdempotencyRecord.objects.create(business=business, response_status=201, response_body={"number": 1})

    [record] = CompiledQuery(IdempotencyRecord.objects.all()).fetch_instances()

    assert record.response_body == {"number": 1}
