import asyncio
import tomllib
from collections import defaultdict
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.paths import DATA_DIRECTORY
from dev.seed.photos import build_photo_id, store_picture
from doorfolio.clock import get_current_time
from doorfolio.models.property import Property, PropertyStatus
from doorfolio.properties.schemas import PropertyCreate

PROPERTY_FILE_NAMES = ("available_properties.toml", "assigned_properties.toml")
PUBLICATION_INTERVAL = timedelta(hours=17)


async def seed_properties(db_session: AsyncSession) -> dict[str, Property]:
    """Create every sample property as available, and return the properties by address line."""
    properties_by_address = {}
    photo_ids_by_picture: defaultdict[str, list[UUID]] = defaultdict(list)
    for index, record in enumerate(read_property_records(), start=1):
        picture_names = record.pop("photos")
        property_ = build_property(record, age=index * PUBLICATION_INTERVAL)
        for picture_name in picture_names:
            photo_id = build_photo_id(property_.address_line, picture_name)
            property_.photo_ids.append(photo_id)
            photo_ids_by_picture[picture_name].append(photo_id)
        properties_by_address[property_.address_line] = property_

    await asyncio.gather(*(store_picture(name, ids) for name, ids in photo_ids_by_picture.items()))
    db_session.add_all(properties_by_address.values())
    await db_session.flush()
    return properties_by_address


def read_property_records() -> list[dict[str, Any]]:
    records = []
    for file_name in PROPERTY_FILE_NAMES:
        with (DATA_DIRECTORY / file_name).open("rb") as data_file:
            records += tomllib.load(data_file)["properties"]
    return records


def build_property(record: dict[str, Any], age: timedelta) -> Property:
    fields = PropertyCreate(**record, city="Helsinki", currency="EUR", status=PropertyStatus.AVAILABLE)
    published_at = get_current_time() - age
    return Property(**fields.model_dump(), photo_ids=[], created_at=published_at, published_at=published_at)
