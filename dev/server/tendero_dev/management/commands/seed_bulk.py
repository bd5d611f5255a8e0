import json
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from PIL import Image

from tendero.accounts.models import Account, OutgoingEmail
from tendero_dev.bulk.indexes import defer_indexes
from tendero_dev.bulk.stores import BULK_TABLES, StoreSize, create_bulk_store, describe_store, run_script

PHOTO_SIZE_PIXELS = (1600, 1200)
NOISE_SIZE_PIXELS = (200, 150)
# VACUUM needs the tables' owner and cannot run in a transaction, so the role is set for the whole connection.
SESSION_SQL = "SET ROLE NONE; SET work_mem = '256MB'; SET maintenance_work_mem = '512MB'; SET temp_buffers = '256MB'"


class Command(BaseCommand):
    help = "Fill an empty database with generated stores. Write stores.json and photo.jpg to the data directory."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("sizes", type=json.loads, help="A JSON array of objects with the fields of StoreSize.")

    def handle(self, *args: Any, **options: Any) -> None:
        if Account.objects.exists():
            raise CommandError(f"The database {connection.settings_dict['NAME']} must be empty, but it has accounts")
        stores = _create_stores([StoreSize(**size) for size in options["sizes"]])
        (settings.DATA_DIRECTORY / "stores.json").write_text(json.dumps(stores))
        _create_photo().save(settings.DATA_DIRECTORY / "photo.jpg")


def _create_stores(sizes: list[StoreSize]) -> list[dict[str, Any]]:
    with connection.cursor() as cursor:
        cursor.execute(SESSION_SQL)
        run_script("functions.sql")
        with defer_indexes(BULK_TABLES):
            teams = [create_bulk_store(f"store-{index}", size) for index, size in enumerate(sizes)]
        OutgoingEmail.objects.all().delete()
        cursor.execute("VACUUM ANALYZE")
    return [describe_store(members) for members in teams]


def _create_photo() -> Image.Image:
    """Enlarged colour noise, which compresses worse than a real photo."""
    channels = [Image.effect_noise(NOISE_SIZE_PIXELS, 64) for _ in "RGB"]
    return Image.merge("RGB", channels).resize(PHOTO_SIZE_PIXELS)
