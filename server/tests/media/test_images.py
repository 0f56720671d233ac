from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from doorfolio.media.images import ImageSize, InvalidImageError, encode_image_sizes
from tests.media.sample_images import (
    BLUE,
    RED,
    WHITE,
    build_image_file,
    build_phone_photo,
    build_png_header,
    build_swapped_color_profile,
    build_truncated_file,
    encode_image,
)

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
SEED_PHOTO_DIRECTORY = Path(__file__).parents[2] / "dev" / "photos"


def process_image(content, size=ImageSize.FULL):
    return Image.open(BytesIO(encode_image_sizes(BytesIO(content))[size]))


def assert_color(image, position, expected_color):
    assert image.getpixel(position) == pytest.approx(expected_color, abs=8)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_phone_photo_is_stored_upright(image_format):
    image = process_image(build_phone_photo(image_format))

    assert image.size == (80, 120)
    assert_color(image, (40, 20), RED)
    assert_color(image, (40, 100), BLUE)


@pytest.mark.parametrize("size", ImageSize)
@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_phone_photo_is_stored_without_metadata(image_format, size):
    image = process_image(build_phone_photo(image_format), size)

    assert image.info.keys().isdisjoint({"exif", "xmp", "icc_profile"})


@pytest.mark.parametrize("mode", ["RGBA", "LA", "P"])
def test_transparent_pixels_become_white(mode):
    source_image = Image.new("RGBA", (120, 80), (0, 0, 0, 0))
    source_image.paste((0, 0, 0, 255), (0, 0, 60, 80))

    image = process_image(encode_image(source_image.convert(mode), "PNG"))

    assert_color(image, (20, 40), (0, 0, 0))
    assert_color(image, (100, 40), WHITE)


def test_cmyk_jpeg_keeps_its_colors():
    content = encode_image(Image.new("RGB", (120, 80), RED).convert("CMYK"), "JPEG")

    assert_color(process_image(content), (20, 40), RED)


def test_16_bit_grayscale_png_is_not_clipped_to_white():
    content = encode_image(Image.new("I;16", (120, 80), 0x8000), "PNG")

    assert_color(process_image(content), (20, 40), (128, 128, 128))


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_embedded_color_profile_is_converted_to_srgb(image_format):
    content = build_image_file(image_format, icc_profile=build_swapped_color_profile())

    assert_color(process_image(content), (20, 40), BLUE)


def test_corrupt_color_profile_is_ignored():
    content = build_image_file(icc_profile=b"not a profile")

    assert_color(process_image(content), (20, 40), RED)


@pytest.mark.parametrize(
    ("size", "expected_dimensions"),
    [
        (ImageSize.THUMBNAIL, (320, 240)),
        (ImageSize.CARD, (1080, 810)),
        (ImageSize.FULL, (2048, 1536)),
    ],
)
def test_large_photo_is_downscaled_with_its_aspect_ratio(size, expected_dimensions):
    image = process_image(build_image_file(size=(2400, 1800)), size)

    assert image.size == expected_dimensions


def test_small_photo_is_not_upscaled():
    assert process_image(build_image_file(size=(120, 80))).size == (120, 80)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg></svg>", build_image_file("GIF")],
    ids=["empty", "pdf", "svg", "gif"],
)
def test_unsupported_format_is_rejected(content):
    with pytest.raises(InvalidImageError, match="not a JPEG, PNG, WebP or HEIC"):
        process_image(content)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_truncated_file_is_rejected(image_format):
    with pytest.raises(InvalidImageError, match="corrupt or truncated"):
        process_image(build_truncated_file(image_format))


@pytest.mark.parametrize(("width", "height"), [(8001, 8000), (60_000, 60_000)])
def test_image_over_64_megapixels_is_rejected_from_its_header(width, height):
    with pytest.raises(InvalidImageError, match="exceeds 64 megapixels"):
        process_image(build_png_header(width, height))


def test_image_one_pixel_high_is_rejected():
    with pytest.raises(InvalidImageError, match="aspect ratio"):
        process_image(build_image_file(size=(1000, 1)))


def test_card_size_of_every_seed_photo_is_at_most_60_kb():
    photo_files = [BytesIO(path.read_bytes()) for path in SEED_PHOTO_DIRECTORY.glob("*.jpg")]

    byte_counts = [len(encode_image_sizes(photo_file)[ImageSize.CARD]) for photo_file in photo_files]

    assert max(byte_counts) <= 60_000
