import re
import struct
from datetime import timedelta
from functools import partial
from io import BytesIO
from random import Random

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import ExifTags, Image

from tendero.catalog.models import Product
from tendero.catalog.tasks import delete_orphaned_photos
from tendero.catalog.tests.requests import get_product
from tendero.testing.factories import ProductFactory
from tendero.testing.requests import get_field_error_codes, place_order, run_concurrently
from tendero.testing.roles import run_task

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


def encode_image(image=None, image_format="JPEG", **options):
    buffer = BytesIO()
    (image or Image.linear_gradient("L")).save(buffer, image_format, **options)
    return buffer.getvalue()


def build_jpeg_with_declared_size(width, height):
    """Return a small JPEG whose frame header claims `width` and `height`."""
    content = bytearray(encode_image())
    struct.pack_into(">HH", content, content.index(b"\xff\xc0") + 5, height, width)
    return bytes(content)


def build_rotation_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    return exif.tobytes()


def upload_photo(client, product, content=None, headers=None):
    photo = SimpleUploadedFile("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return client.post(f"/products/{product.id}/photos", {"photo": photo}, format="multipart", headers=headers)


def read_cover_file(media_directory, response, url_field="url"):
    assert response.status_code == 201, response.content
    return (media_directory / response.json()["photos"][0][url_field].removeprefix("/media/")).read_bytes()


def open_cover_image(media_directory, response):
    return Image.open(BytesIO(read_cover_file(media_directory, response)))


def count_files(media_directory):
    return len(list(media_directory.rglob("*.jpg")))


@pytest.fixture
def photo_path(owner_client, product):
    return upload_photo(owner_client, product).json()["photos"][0]["path"]


def test_photo_is_stored_under_a_random_name(photo_path):
    assert re.fullmatch(r"photos/[0-9a-f]{32}\.jpg", photo_path)


@pytest.mark.parametrize(
    ("mode", "size", "expected_size"),
    [("RGB", (3200, 1600), (1600, 800)), ("L", (1, 4000), (1, 1600)), ("CMYK", (300, 200), (300, 200))],
)
def test_photo_is_scaled_down_to_1600_pixels(media_directory, owner_client, product, mode, size, expected_size):
    response = upload_photo(owner_client, product, encode_image(Image.new(mode, size)))

    assert open_cover_image(media_directory, response).size == expected_size


def test_photo_with_exif_orientation_6_is_stored_upright(media_directory, owner_client, product):
    source = Image.new("RGB", (1200, 1800))
    source.paste("white", (0, 0, 200, 200))

    response = upload_photo(owner_client, product, encode_image(source, exif=build_rotation_exif()))

    image = open_cover_image(media_directory, response)
    assert image.size == (1600, 1067)
    assert image.getpixel((1590, 10)) == (255, 255, 255)


def test_photo_with_a_mistyped_exif_tag_is_stored_upright(media_directory, owner_client, product):
    # Retagging the Make entry gives XResolution, a rational, a text value.
    make_tag, resolution_tag = (struct.pack(">H", tag) for tag in (ExifTags.Base.Make, ExifTags.Base.XResolution))
    exif = build_rotation_exif().replace(make_tag, resolution_tag)

    response = upload_photo(owner_client, product, encode_image(Image.new("RGB", (20, 30)), exif=exif, dpi=(72, 72)))

    assert open_cover_image(media_directory, response).size == (30, 20)


def test_stored_photo_has_no_metadata(media_directory, owner_client, product):
    content = encode_image(exif=build_rotation_exif(), comment="Home", xmp=b"<location/>")

    image = open_cover_image(media_directory, upload_photo(owner_client, product, content))

    assert image.info.keys().isdisjoint({"exif", "comment", "xmp"})


@pytest.mark.parametrize("mode", ["L", "RGB"])
def test_thumbnail_of_noise_is_under_25_kb(media_directory, owner_client, product, mode):
    noise = Image.frombytes(mode, (176, 176), bytes(Random(0).choices([0, 255], k=176 * 176 * 3)))

    response = upload_photo(owner_client, product, encode_image(noise, quality=100, subsampling=0))

    assert len(read_cover_file(media_directory, response, "thumbnail_url")) < 25_000


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "empty", id="empty"),
        pytest.param(b"<html></html>", "invalid_image", id="not an image"),
        pytest.param(encode_image(image_format="PNG"), "invalid_image", id="PNG"),
        pytest.param(encode_image()[:-200], "invalid_image", id="truncated"),
        pytest.param(build_jpeg_with_declared_size(10_000, 5_001), "too_many_pixels", id="over 50 megapixels"),
        pytest.param(build_jpeg_with_declared_size(65_000, 65_000), "too_many_pixels", id="4 gigapixels"),
    ],
)
def test_invalid_photo_is_refused_and_changes_nothing(media_directory, owner_client, product, content, expected_code):
    expected_product = get_product(owner_client, product)

    response = upload_photo(owner_client, product, content)

    assert get_field_error_codes(response) == {"photo": expected_code}
    assert (get_product(owner_client, product), count_files(media_directory)) == (expected_product, 0)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
def test_photo_with_a_corrupt_orientation_is_refused(owner_client, product):
    # The orientation entry's type changes from short (3) to rational (5).
    exif = build_rotation_exif().replace(b"\x01\x12\x00\x03", b"\x01\x12\x00\x05")

    response = upload_photo(owner_client, product, encode_image(exif=exif))

    assert get_field_error_codes(response) == {"photo": "invalid_image"}


@pytest.mark.parametrize(("byte_count", "expected_status"), [(10 * 2**20, 201), (10 * 2**20 + 1, 413)])
def test_photo_size_limit_is_10_mb(owner_client, product, byte_count, expected_status):
    assert upload_photo(owner_client, product, encode_image().ljust(byte_count, b"\0")).status_code == expected_status


def test_sixth_photo_is_refused(owner_client, product):
    for _ in range(5):
        upload_photo(owner_client, product)

    assert get_field_error_codes(upload_photo(owner_client, product)) == {"photo": "photo_limit"}


@pytest.mark.django_db(transaction=True)
def test_photo_limit_holds_under_concurrent_uploads(media_directory, owner_client, product):
    responses = run_concurrently(*[partial(upload_photo, owner_client, product)] * 8)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [400] * 3
    assert (len(get_product(owner_client, product)["photos"]), count_files(media_directory)) == (5, 10)


def test_upload_retried_with_one_idempotency_key_adds_one_photo(owner_client, product):
    for _ in range(2):
        response = upload_photo(owner_client, product, headers={"Idempotency-Key": "photo-key"})

    assert response.status_code == 201
    assert len(get_product(owner_client, product)["photos"]) == 1


def test_upload_advances_updated_at(owner_client, product):
    previous_updated_at = get_product(owner_client, product)["updated_at"]

    upload_photo(owner_client, product)

    assert get_product(owner_client, product)["updated_at"] > previous_updated_at


def test_cover_photo_moves_to_the_front(owner_client, product, photo_path):
    cover_path = upload_photo(owner_client, product).json()["photos"][1]["path"]

    owner_client.post(f"/products/{product.id}/cover", {"path": cover_path})

    assert [photo["path"] for photo in get_product(owner_client, product)["photos"]] == [cover_path, photo_path]


def test_cover_must_be_a_photo_of_the_product(owner_client, product):
    response = owner_client.post(f"/products/{product.id}/cover", {"path": "photos/other.jpg"})

    assert get_field_error_codes(response) == {"path": "does_not_exist"}


@pytest.mark.django_db(transaction=True)
def test_removing_a_photo_deletes_its_files(media_directory, owner_client, product, photo_path):
    response = owner_client.delete(f"/products/{product.id}/photos?path={photo_path}")

    assert (response.json()["photos"], count_files(media_directory)) == ([], 0)


@pytest.mark.django_db(transaction=True)
def test_removing_the_photo_of_another_product_deletes_no_file(media_directory, business, owner_client, photo_path):
    response = owner_client.delete(f"/products/{ProductFactory(business=business).id}/photos?path={photo_path}")

    assert (response.status_code, count_files(media_directory)) == (200, 2)


@pytest.mark.django_db(transaction=True)
def test_deleting_a_product_deletes_its_files(media_directory, owner_client, product, photo_path):
    owner_client.delete(f"/products/{product.id}")

    assert count_files(media_directory) == 0


@pytest.mark.django_db(transaction=True)
def test_deactivated_product_keeps_its_files(media_directory, owner_client, customer_client, product, photo_path):
    place_order(customer_client, (product, 1))

    owner_client.delete(f"/products/{product.id}")

    assert count_files(media_directory) == 2


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 4), (25, 2)])
def test_sweep_deletes_unreferenced_files_after_a_day(
    time_machine, media_directory, owner_client, product, photo_path, age_hours, expected_file_count
):
    upload_photo(owner_client, product)
    Product.objects.update(photos=[photo_path])
    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))

    run_task(delete_orphaned_photos)

    assert (media_directory / photo_path).exists()
    assert count_files(media_directory) == expected_file_count
