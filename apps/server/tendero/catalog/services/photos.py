from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from tendero.accounts.models import Business
from tendero.catalog.events import publish_catalog_change
from tendero.catalog.images import process_photo
from tendero.catalog.models import MAX_PHOTO_COUNT, Product
from tendero.catalog.photo_files import delete_photo_files_on_commit, save_photo_files
from tendero.catalog.services.products import lock_product
from tendero.core.errors import FieldError


def add_photo(*, business: Business, product_id: UUID, photo: "UploadedFile[bytes]") -> Product:
    # Decoding is slow, so it precedes the lock that orders also take.
    processed_photo = process_photo(photo)
    product = lock_product(business, product_id)
    if len(product.photos) >= MAX_PHOTO_COUNT:
        raise FieldError("photo", "photo_limit", f"a product has at most {MAX_PHOTO_COUNT} photos")
    return _save_photos(product, [*product.photos, save_photo_files(processed_photo)])


def remove_photo(*, business: Business, product_id: UUID, path: str) -> Product:
    """Removing a photo that is already gone succeeds, so the request can be retried."""
    product = lock_product(business, product_id)
    if path in product.photos:
        delete_photo_files_on_commit([path])
    return _save_photos(product, _get_other_paths(product, path))


def set_cover_photo(*, business: Business, product_id: UUID, path: str) -> Product:
    product = lock_product(business, product_id)
    if path not in product.photos:
        raise FieldError("path", "does_not_exist", f"product {product_id} has no photo {path!r}")
    return _save_photos(product, [path, *_get_other_paths(product, path)])


def _get_other_paths(product: Product, excluded_path: str) -> list[str]:
    return [path for path in product.photos if path != excluded_path]


def _save_photos(product: Product, paths: list[str]) -> Product:
    product.photos = paths
    product.mark_changed(product.stock_state)
    product.save(update_fields=["photos", "updated_at"])
    publish_catalog_change(product.business_id)
    return product
