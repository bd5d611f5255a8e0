"""Photo files in the default storage. They are served without authentication, so their names are unguessable."""

import secrets
from collections.abc import Iterable
from datetime import timedelta

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from tendero.catalog.images import ProcessedPhoto

PHOTO_DIRECTORY = "photos"
THUMBNAIL_DIRECTORY = "thumbnails"
# A newer file may belong to an upload that has not committed yet.
ORPHAN_MIN_AGE = timedelta(days=1)


def get_thumbnail_path(photo_path: str) -> str:
    return THUMBNAIL_DIRECTORY + photo_path.removeprefix(PHOTO_DIRECTORY)


def get_photo_url(photo_path: str) -> str:
    """Generated names need no escaping, and default_storage.url is slow enough to show in a product list."""
    return settings.MEDIA_URL + photo_path


def get_thumbnail_url(photo_path: str) -> str:
    return get_photo_url(get_thumbnail_path(photo_path))


def save_photo_files(photo: ProcessedPhoto) -> str:
    photo_path = default_storage.save(f"{PHOTO_DIRECTORY}/{secrets.token_hex(16)}.jpg", ContentFile(photo.image_bytes))
    default_storage.save(get_thumbnail_path(photo_path), ContentFile(photo.thumbnail_bytes))
    return photo_path


def delete_photo_files_on_commit(photo_paths: list[str]) -> None:
    transaction.on_commit(lambda: _delete_photo_files(photo_paths), robust=True)


def delete_orphaned_photo_files(referenced_paths: set[str]) -> None:
    """Delete the files that an interrupted upload or deletion left behind."""
    if not default_storage.exists(PHOTO_DIRECTORY):
        return
    _, file_names = default_storage.listdir(PHOTO_DIRECTORY)
    orphaned_paths = {f"{PHOTO_DIRECTORY}/{file_name}" for file_name in file_names} - referenced_paths
    cutoff_time = timezone.now() - ORPHAN_MIN_AGE
    _delete_photo_files(path for path in orphaned_paths if default_storage.get_modified_time(path) < cutoff_time)


def _delete_photo_files(photo_paths: Iterable[str]) -> None:
    for photo_path in photo_paths:
        default_storage.delete(get_thumbnail_path(photo_path))
        default_storage.delete(photo_path)
