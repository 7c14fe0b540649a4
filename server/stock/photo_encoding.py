"""Re-encodes an uploaded image as upright JPEGs without metadata."""

import struct
from dataclasses import dataclass
from io import BytesIO

from django.core.files.uploadedfile import UploadedFile
from PIL import Image, ImageOps
from rest_framework import status
from rest_framework.exceptions import ValidationError

from core.errors import ApiError, ErrorCode
from core.limits import MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_SIZE = (1280, 1280)
THUMBNAIL_SIZE = (256, 256)
JPEG_QUALITY = 82
# Pillow has no one exception class for malformed pixel data and malformed EXIF.
DECODE_ERRORS = (OSError, SyntaxError, TypeError, ValueError, struct.error)


@dataclass(frozen=True)
class EncodedPhoto:
    full: bytes
    thumbnail: bytes


def encode_photo(upload: "UploadedFile[bytes]") -> EncodedPhoto:
    if (upload.size or 0) > MAX_PHOTO_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"The photo exceeds the limit of {MAX_PHOTO_BYTES // 2**20} MB.",
            status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
        )
    try:
        image = _decode_upright(upload)
    except Image.DecompressionBombError as error:
        raise _build_pixel_limit_error() from error
    except DECODE_ERRORS as error:
        raise ValidationError(
            {"photo": ["Must be a complete JPEG, PNG or WebP image."]}, code="invalid_image"
        ) from error

    # A new image carries no metadata, and gives transparent pixels a white background.
    opaque = Image.new("RGB", image.size, "white")
    opaque.paste(image, mask=image)
    return EncodedPhoto(_encode_jpeg(opaque, PHOTO_SIZE), _encode_jpeg(opaque, THUMBNAIL_SIZE))


def _decode_upright(upload: "UploadedFile[bytes]") -> Image.Image:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise _build_pixel_limit_error()
        # Scaling first lets the JPEG decoder skip most pixels of a large photo.
        image.thumbnail(PHOTO_SIZE)
        return ImageOps.exif_transpose(image).convert("RGBA")


def _encode_jpeg(image: Image.Image, max_size: tuple[int, int]) -> bytes:
    scaled = image.copy()
    scaled.thumbnail(max_size)
    buffer = BytesIO()
    scaled.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _build_pixel_limit_error() -> ValidationError:
    message = f"Must have at most {MAX_PHOTO_PIXELS // 1_000_000} megapixels."
    return ValidationError({"photo": [message]}, code="too_many_pixels")
