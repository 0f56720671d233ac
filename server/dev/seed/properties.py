import asyncio
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.paths import DATA_DIRECTORY, PHOTO_DIRECTORY
from doorfolio.clock import get_current_time
from doorfolio.media.images import ImageSize, encode_image_sizes
from doorfolio.media.storage import write_photo_files
from doorfolio.models.property import Property, PropertyStatus
from doorfolio.properties.schemas import PropertyCreate

PROPERTY_FILE_NAMES = ("available_properties.toml", "assigned_properties.toml")
PUBLICATION_INTERVAL = timedelta(hours=17)

EncodedPicture = dict[ImageSize, bytes]


async def seed_properties(db_session: AsyncSession) -> dict[str, Property]:
    """Create every sample property as available, and return the properties by address line."""
    pictures_by_name = await encode_pictures()
    properties_by_address = {}
    for position, record in enumerate(read_property_records(), start=1):
        address_line = record["address_line"]
        photo_ids = [
            await store_photo(f"{address_line}/{name}", pictures_by_name[name])
            for name in record.pop("photos")
        ]
        fields = PropertyCreate(**record, city="Helsinki", currency="EUR", status=PropertyStatus.AVAILABLE)
        published_at = get_current_time() - position * PUBLICATION_INTERVAL
        properties_by_address[address_line] = Property(
            **fields.model_dump(), photo_ids=photo_ids, created_at=published_at, published_at=published_at
        )
    db_session.add_all(properties_by_address.values())
    await db_session.flush()
    return properties_by_address


def read_property_records() -> list[dict[str, Any]]:
    records = []
    for file_name in PROPERTY_FILE_NAMES:
        with (DATA_DIRECTORY / file_name).open("rb") as data_file:
            records += tomllib.load(data_file)["properties"]
    return records


async def encode_pictures() -> dict[str, EncodedPicture]:
    paths = list(PHOTO_DIRECTORY.glob("*.jpg"))
    pictures = await asyncio.gather(*(asyncio.to_thread(encode_picture, path) for path in paths))
    return {path.name: picture for path, picture in zip(paths, pictures, strict=True)}


def encode_picture(path: Path) -> EncodedPicture:
    with path.open("rb") as picture_file:
        return encode_image_sizes(picture_file)


async def store_photo(unique_name: str, picture: EncodedPicture) -> UUID:
    """Write a separate copy of `picture`, so that deleting the photo affects no other property."""
    # With a deterministic id, a reset overwrites the previous files instead of orphaning them.
    photo_id = uuid5(NAMESPACE_URL, unique_name)
    await write_photo_files(photo_id, picture)
    return photo_id
