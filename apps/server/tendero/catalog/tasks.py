from celery import shared_task

from tendero.catalog.models import Product
from tendero.catalog.photo_files import delete_orphaned_photo_files
from tendero.core.tenancy import bypass_row_security


@shared_task
def delete_orphaned_photos() -> None:
    with bypass_row_security():
        photo_lists = Product.objects.exclude(photos=[]).values_list("photos", flat=True)
        referenced_paths = {path for paths in photo_lists.iterator() for path in paths}
    delete_orphaned_photo_files(referenced_paths)
