"""Builders of image files, as cameras and editors write them."""

import struct
import zlib
from io import BytesIO

from PIL import ExifTags, Image, ImageCms

RED = (220, 30, 30)
BLUE = (30, 30, 220)
WHITE = (255, 255, 255)
ROTATE_90_CLOCKWISE = 6


def encode_image(image, image_format, **options):
    output_buffer = BytesIO()
    image.save(output_buffer, image_format, **options)
    return output_buffer.getvalue()


def build_image_file(image_format="JPEG", size=(120, 80), **options):
    """Return an image whose left half is RED and whose right half is BLUE."""
    width, height = size
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, width // 2, height))
    return encode_image(image, image_format, **options)


def build_phone_photo(image_format):
    """Return a photo with a GPS position, stored in landscape and displayed with RED on top."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (60.0, 10.0, 12.0)}
    return build_image_file(image_format, exif=exif.tobytes(), xmp=b"<x:xmpmeta/>")


def build_truncated_file(image_format):
    content = encode_image(Image.radial_gradient("L").convert("RGB"), image_format)
    return content[: len(content) * 3 // 4]


def build_png_header(width, height):
    """Return a small PNG that declares width x height pixels."""
    content = build_image_file("PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + content[33:]


def build_swapped_color_profile():
    """Return the sRGB profile with its red and blue primaries swapped."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
