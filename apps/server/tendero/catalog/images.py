"""Validates an uploaded JPEG and encodes the stored image and its thumbnail."""

from dataclasses import dataclass
from io import BytesIO

from django.core.files.uploadedfile import UploadedFile
from PIL import ExifTags, Image, ImageOps

from tendero.core.errors import FieldError, PayloadTooLargeError

MAX_PHOTO_BYTES = 10 * 2**20
MAX_PHOTO_MEGAPIXELS = 50
MAX_PHOTO_SIDE_PIXELS = 1600
PHOTO_QUALITY = 85
# Random noise, the worst case, encodes to less than 25 kB at this size and quality.
THUMBNAIL_SIDE_PIXELS = 176
THUMBNAIL_QUALITY = 75


@dataclass(frozen=True)
class ProcessedPhoto:
    image_bytes: bytes
    thumbnail_bytes: bytes


def process_photo(file: "UploadedFile[bytes]") -> ProcessedPhoto:
    """Return `file` upright, scaled down to MAX_PHOTO_SIDE_PIXELS and without metadata."""
    if (file.size or 0) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError("photo", MAX_PHOTO_BYTES)
    try:
        image = _decode_jpeg(file)
    except Image.DecompressionBombError as error:
        raise FieldError("photo", "too_many_pixels", f"must not exceed {MAX_PHOTO_MEGAPIXELS} megapixels") from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise FieldError("photo", "invalid_image", "must be a complete JPEG image") from error
    thumbnail = ImageOps.fit(image, (THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return ProcessedPhoto(_encode_jpeg(image, PHOTO_QUALITY), _encode_jpeg(thumbnail, THUMBNAIL_QUALITY))


def _decode_jpeg(file: "UploadedFile[bytes]") -> Image.Image:
    with Image.open(file, formats=["JPEG"]) as source:
        if source.width * source.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        size = _compute_stored_size(source)
        source.draft(None, size)
        image = source.resize(size).convert("RGB")
    # exif_transpose re-encodes the EXIF block and raises on a mistyped tag, so it gets the orientation alone.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _compute_stored_size(image: Image.Image) -> tuple[int, int]:
    """Image.thumbnail would round the short side of a very narrow image to 0."""
    scale = min(1, MAX_PHOTO_SIDE_PIXELS / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality)
    return buffer.getvalue()
