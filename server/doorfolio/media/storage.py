"""The files of each photo in MEDIA_DIRECTORY."""

from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from doorfolio.config import get_settings
from doorfolio.media.images import ImageSize


def build_photo_path(photo_id: UUID, size: ImageSize) -> Path:
    # Sharding by the first byte of photo_id keeps each directory listing small.
    return get_settings().media_directory / "photos" / photo_id.hex[:2] / f"{photo_id}-{size}.webp"


async def write_photo_files(photo_id: UUID, contents: dict[ImageSize, bytes]) -> None:
    try:
        for size, content in contents.items():
            photo_path = build_photo_path(photo_id, size)
            await aiofiles.os.makedirs(photo_path.parent, exist_ok=True)
            async with aiofiles.open(photo_path, "wb") as photo_file:
                await photo_file.write(content)
    except OSError:
        await delete_photo_files(photo_id)
        raise


async def delete_photo_files(photo_id: UUID) -> None:
    for size in ImageSize:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(build_photo_path(photo_id, size))
