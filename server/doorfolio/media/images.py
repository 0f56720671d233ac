"""Decodes an uploaded photo and encodes its stored sizes. CPU-bound: call it off the event loop."""

from enum import StrEnum
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

register_heif_opener()

MAX_MEGAPIXELS = 64
# Beyond this, the short side of a thumbnail approaches zero pixels.
MAX_ASPECT_RATIO = 100
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
WEBP_QUALITY = 75


class ImageSize(StrEnum):
    THUMBNAIL = "thumbnail"
    CARD = "card"
    FULL = "full"


BOUNDING_BOXES = {
    ImageSize.THUMBNAIL: (320, 320),
    ImageSize.CARD: (1080, 1080),
    ImageSize.FULL: (2048, 2048),
}


class InvalidImageError(Exception):
    """The file cannot be used as a photo. The message names the cause."""


def encode_image_sizes(source_file: BinaryIO) -> dict[ImageSize, bytes]:
    """Return source_file as one WebP per size: upright, opaque, sRGB and without metadata."""
    image = decode_image(source_file)
    return {size: encode_webp(image, box) for size, box in BOUNDING_BOXES.items()}


def decode_image(source_file: BinaryIO) -> Image.Image:
    try:
        # Image.open reads only the header, so the dimensions are checked before any allocation.
        with Image.open(source_file, formats=INPUT_FORMATS) as image:
            check_dimensions(image)
            return normalize_image(image)
    except UnidentifiedImageError as error:
        raise InvalidImageError("file is not a JPEG, PNG, WebP or HEIC image") from error
    except Image.DecompressionBombError as error:
        raise InvalidImageError(f"image exceeds {MAX_MEGAPIXELS} megapixels") from error
    # Each decoder reports damaged data with its own exception type.
    except (OSError, EOFError, IndexError, RuntimeError, SyntaxError, TypeError, ValueError) as error:
        raise InvalidImageError(f"image data is corrupt or truncated: {error}") from error


def check_dimensions(image: Image.Image) -> None:
    width, height = image.size
    if width * height > MAX_MEGAPIXELS * 1_000_000:
        raise InvalidImageError(f"image of {width}x{height} exceeds {MAX_MEGAPIXELS} megapixels")
    if max(width, height) > min(width, height) * MAX_ASPECT_RATIO:
        raise InvalidImageError(f"image of {width}x{height} exceeds aspect ratio {MAX_ASPECT_RATIO}:1")


def normalize_image(image: Image.Image) -> Image.Image:
    # Lets the JPEG decoder skip pixels. thumbnail does that only when both sides exceed 8,192 pixels.
    image.draft(None, BOUNDING_BOXES[ImageSize.FULL])
    image = convert_to_8_bit_channels(image)
    # Downscaling first keeps the later copies small.
    image.thumbnail(BOUNDING_BOXES[ImageSize.FULL], Image.Resampling.LANCZOS)
    ImageOps.exif_transpose(image, in_place=True)

    # A new image inherits none of the EXIF, XMP and ICC data of the upload.
    opaque_image = Image.new("RGB", image.size, "white")
    alpha_mask = image.convert("RGBA") if image.has_transparency_data else None
    opaque_image.paste(convert_to_srgb(image), mask=alpha_mask)
    return opaque_image


def convert_to_8_bit_channels(image: Image.Image) -> Image.Image:
    """Convert the modes that Pillow would clip (16-bit) or resize without filtering (indexed)."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.mode == "1":
        return image.convert("L")
    if image.mode == "P":
        return image.convert("RGBA")
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        # Image viewers also ignore a profile that is corrupt or belongs to another color mode.
        return image.convert("RGB")
    return transform.apply(image)


def encode_webp(image: Image.Image, bounding_box: tuple[int, int]) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail(bounding_box, Image.Resampling.LANCZOS)
    output_buffer = BytesIO()
    resized_image.save(output_buffer, "WEBP", quality=WEBP_QUALITY)
    return output_buffer.getvalue()
