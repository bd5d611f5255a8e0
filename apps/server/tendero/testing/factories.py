from decimal import Decimal

from factory import LazyAttribute, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory, Password

from tendero.accounts.models import Account, Business, Member
from tendero.catalog.models import Category, Product, StockMovement, StockMovementReason
from tendero.core.text import normalize_text
from tendero.customers.models import Customer

FACTORY_PASSWORD = "factory-password"


class AccountFactory(DjangoModelFactory):
    class Meta:
        model = Account

    email = Sequence(lambda index: f"account{index}@example.com")
    name = Sequence(lambda index: f"Account {index}")
    password = Password(FACTORY_PASSWORD)


class BusinessFactory(DjangoModelFactory):
    class Meta:
        model = Business

    name = Sequence(lambda index: f"Business {index}")
    currency = "USD"
    country = "EC"
    timezone = "America/Guayaquil"


class MemberFactory(DjangoModelFactory):
    class Meta:
        model = Member

    business = SubFactory(BusinessFactory)
    account = SubFactory(AccountFactory)
    display_name = SelfAttribute("account.name")


class CategoryFactory(DjangoModelFactory):
    class Meta:
        model = Category

    business = SubFactory(BusinessFactory)
    name = Sequence(lambda index: f"Category {index}")
    normalized_name = LazyAttribute(lambda category: normalize_text(category.name))
    sort = Sequence(int)


class ProductFactory(DjangoModelFactory):
    class Meta:
        model = Product

    business = SubFactory(BusinessFactory)
    name = Sequence(lambda index: f"Product {index}")
    cost_price = Decimal("2.00")
    sale_price = Decimal("3.50")
    stock = 10

    @classmethod
    def _create(cls, model_class, **values):
        product = Product(**values)
        product.update_normalized_fields()
        product.save()
        if product.stock:
            StockMovement.objects.create(
                business=product.business,
                product=product,
                delta=product.stock,
                stock_after=product.stock,
                reason=StockMovementReason.MANUAL,
            )
        return product


class CustomerFactory(DjangoModelFactory):
    class Meta:
        model = Customer

    business = SubFactory(BusinessFactory)
    full_name = Sequence(lambda index: f"Customer {index}")
    token_digest = Sequence(str)

    @classmethod
    def _create(cls, model_class, **values):
        customer = Customer(**values)
        customer.update_derived_fields()
        customer.save()
        return customer
