from uuid import UUID

from django.db.models import Max, QuerySet
from django.shortcuts import get_object_or_404

from tendero.accounts.models import Business
from tendero.catalog.events import publish_catalog_change
from tendero.catalog.models import Category
from tendero.core.errors import ConflictError, ErrorCode, FieldError
from tendero.core.locks import acquire_lock
from tendero.core.text import normalize_text


def lock_categories(business: Business) -> QuerySet[Category]:
    """Lock the business's set of categories. Take this lock before any product lock."""
    acquire_lock("categories", business.id)
    return Category.objects.filter(business=business)


def lock_existing_category(business: Business, category_id: UUID | None) -> None:
    """Check that `category_id`, if given, exists, and keep it from being deleted until the transaction ends."""
    if category_id is not None and not lock_categories(business).filter(id=category_id).exists():
        raise FieldError("category_id", "does_not_exist", f"category {category_id} does not exist")


def create_category(*, business: Business, name: str) -> Category:
    categories = lock_categories(business)
    last_sort = categories.aggregate(last_sort=Max("sort", default=-1))["last_sort"]
    return _save_with_name(Category(business=business, sort=last_sort + 1), name, categories)


def update_category(*, business: Business, category_id: UUID, name: str | None = None) -> Category:
    categories = lock_categories(business)
    category = get_object_or_404(categories, id=category_id)
    return _save_with_name(category, name or category.name, categories)


def reorder_categories(*, business: Business, ids: list[UUID]) -> None:
    """Put the categories in `ids` first. Any other, such as one just added by another member, keeps its order."""
    categories_by_id = {category.id: category for category in lock_categories(business).order_by("sort", "id")}
    if unknown_ids := set(ids) - categories_by_id.keys():
        raise FieldError("ids", "does_not_exist", f"category {min(unknown_ids)} does not exist")
    for index, category_id in enumerate(dict.fromkeys([*ids, *categories_by_id])):
        categories_by_id[category_id].sort = index
    Category.objects.bulk_update(categories_by_id.values(), ["sort"])
    publish_catalog_change(business.id)


def delete_category(*, business: Business, category_id: UUID) -> None:
    category = get_object_or_404(lock_categories(business), id=category_id)
    if product_count := category.products.count():
        raise ConflictError(ErrorCode.CATEGORY_IN_USE, f"category {category_id} has {product_count} products")
    category.delete()
    publish_catalog_change(business.id)


def _save_with_name(category: Category, name: str, categories: QuerySet[Category]) -> Category:
    category.name = name
    category.normalized_name = normalize_text(name)
    if categories.filter(normalized_name=category.normalized_name).exclude(id=category.id).exists():
        raise FieldError("name", "duplicate_category", f"a category named {name!r} already exists")
    category.save()
    publish_catalog_change(category.business_id)
    return category
