import asyncio
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from dev.seed.paths import PHOTO_DIRECTORY
from doorfolio.media.images import ImageSize, encode_image_sizes
from doorfolio.media.storage import build_photo_path, write_photo_files


def build_photo_id(address_line: str, picture_name: str) -> UUID:
    """Return the same id on every run, so that a reset reuses the stored files instead of orphaning them."""
    return uuid5(NAMESPACE_URL, f"{address_line}/{picture_name}")


async def store_picture(picture_name: str, photo_ids: list[UUID]) -> None:
    """Encode the picture once and write a copy per photo, so that deleting one photo affects no other."""
    missing_photo_ids = [photo_id for photo_id in photo_ids if not has_photo_files(photo_id)]
    if not missing_photo_ids:
        return
    contents = await asyncio.to_thread(encode_picture, PHOTO_DIRECTORY / picture_name)
    for photo_id in missing_photo_ids:
        await write_photo_files(photo_id, contents)


def has_photo_files(photo_id: UUID) -> bool:
    return all(build_photo_path(photo_id, size).is_file() for size in ImageSize)


def encode_picture(path: Path) -> dict[ImageSize, bytes]:
    with path.open("rb") as picture_file:
        return encode_image_sizes(picture_file)
