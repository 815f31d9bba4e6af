"""Decodes an uploaded photo in memory and re-encodes it for the provider."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_UPLOAD_SIDE_LENGTH = 4096
MAX_OUTPUT_SIDE_LENGTH = 1280
JPEG_QUALITY = 85


class InvalidPhotoError(Exception):
    pass


@dataclass(frozen=True)
class Photo:
    jpeg: bytes
    width: int
    height: int


def prepare_photo(upload: IO[bytes]) -> Photo:
    """Return `upload` as an upright JPEG without metadata, or raise InvalidPhotoError."""
    try:
        upright_image = decode_upright_image(upload)
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError(
            f"The photo must be at most {MAX_UPLOAD_SIDE_LENGTH} pixels a side."
        ) from error
    # Pillow has no common error type: corrupt EXIF alone raises IndexError or struct.error.
    except Exception as error:
        raise InvalidPhotoError("The photo must be a JPEG, PNG or WebP image.") from error

    # Only pixels reach a new image. Saving the decoded one would keep its JPEG comment.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return Photo(jpeg=output.getvalue(), width=canvas.width, height=canvas.height)


def decode_upright_image(upload: IO[bytes]) -> Image.Image:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        # Image.open has read only the header, so a decompression bomb is never decoded.
        if max(image.size) > MAX_UPLOAD_SIDE_LENGTH:
            raise Image.DecompressionBombError(f"image size is {image.size}")
        image.thumbnail((MAX_OUTPUT_SIDE_LENGTH, MAX_OUTPUT_SIDE_LENGTH))
        return ImageOps.exif_transpose(image).convert("RGBA")
