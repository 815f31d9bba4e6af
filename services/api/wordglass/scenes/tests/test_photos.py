import base64
import contextlib
import struct
import zlib
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from wordglass.scenes.photos import InvalidPhotoError, prepare_photo
from wordglass.scenes.tests.factories import build_photo
from wordglass.vocabulary.tests.support import get_usage


def get_sent_jpeg(ai_provider):
    url = ai_provider.requests[0]["messages"][1]["content"][1]["image_url"]["url"]
    return base64.b64decode(url.removeprefix("data:image/jpeg;base64,"))


def build_exif(*, orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "PRIVATE camera"
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (59.0, 19.0, 46.0)}
    return exif


def build_png_bomb(side_length):
    """Return a one-pixel PNG whose header declares a square of `side_length` pixels."""
    png = build_photo(size=(1, 1), image_format="PNG")
    header = b"IHDR" + struct.pack(">II", side_length, side_length) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def test_provider_receives_no_metadata(analyse, ai_provider):
    analyse(build_photo(exif=build_exif(), comment=b"PRIVATE comment", xmp=b"<PRIVATE/>"))

    jpeg = get_sent_jpeg(ai_provider)
    assert b"PRIVATE" not in jpeg
    assert dict(Image.open(BytesIO(jpeg)).getexif()) == {}


def test_photo_is_not_stored(analyse, tmp_path):
    assert analyse().status_code == 201
    assert list(tmp_path.rglob("*")) == []


@pytest.mark.parametrize(
    ("photo", "expected_size"),
    [
        (build_photo(size=(800, 600), exif=build_exif(orientation=6)), (600, 800)),
        (build_photo(size=(4096, 2048)), (1280, 640)),
        (build_photo(mode="CMYK"), (800, 600)),
        (build_photo(mode="L"), (800, 600)),
        (build_photo(mode="P", image_format="PNG"), (800, 600)),
        (build_photo(size=(3000, 1500), mode="I;16", image_format="PNG"), (1280, 640)),
        (build_photo(image_format="WEBP"), (800, 600)),
    ],
    ids=["sideways", "largest", "CMYK", "greyscale", "palette", "16-bit", "WebP"],
)
def test_provider_receives_an_upright_downscaled_jpeg(analyse, ai_provider, photo, expected_size):
    analyse(photo)

    image = Image.open(BytesIO(get_sent_jpeg(ai_provider)))
    assert (image.format, image.size) == ("JPEG", expected_size)


def test_transparent_pixels_become_white(analyse, ai_provider):
    analyse(build_photo(mode="RGBA", image_format="PNG"))

    assert Image.open(BytesIO(get_sent_jpeg(ai_provider))).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "photo",
    [
        b"",
        b"This is not an image.",
        build_photo()[:2000],
        build_photo(image_format="TIFF", size=(8, 8)),
        build_photo(size=(4097, 8)),
    ],
    ids=["empty", "text", "truncated", "other format", "too wide"],
)
def test_bad_photo_is_named_and_free(analyse, api_client, ai_provider, photo):
    response = analyse(photo)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["photo"])
    assert get_usage(api_client, "scenes") == 0
    assert ai_provider.requests == []


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_length", [5_000, 10_000, 100_000])
def test_decompression_bomb_is_refused_by_its_header(analyse, side_length):
    assert analyse(build_png_bomb(side_length)).json()["fields"] == {
        "photo": ["The photo must be at most 4096 pixels a side."]
    }


@pytest.mark.filterwarnings("ignore")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.tuples(st.integers(0, 250), st.integers(0, 255)), min_size=1, max_size=4))
def test_corrupt_photo_is_decoded_or_refused(image_format, replaced_bytes):
    photo = bytearray(
        build_photo(size=(16, 8), image_format=image_format, exif=build_exif(orientation=6))
    )
    for index, value in replaced_bytes:
        photo[index % len(photo)] = value

    with contextlib.suppress(InvalidPhotoError):
        assert Image.open(BytesIO(prepare_photo(BytesIO(photo)).jpeg)).format == "JPEG"
