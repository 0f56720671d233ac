from io import BytesIO
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_process
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import NotFoundError, ValidationFailedError
from doorfolio.media.images import ImageSize, InvalidImageError, encode_image_sizes
from doorfolio.media.storage import write_photo_files
from doorfolio.models.property import PHOTO_LIMIT, Property
from doorfolio.properties.errors import PhotoLimitError
from doorfolio.properties.locking import select_property_for_update
from doorfolio.properties.service import record_property_change

# A decoded image takes 4 bytes per pixel, so a worker decodes one at a time.
encoding_limiter = CapacityLimiter(1)


async def encode_photo(content: bytes) -> dict[ImageSize, bytes]:
    """Encode in a child process, so that a decoder that exhausts memory ends no other request or socket."""
    try:
        return await to_process.run_sync(encode_image_sizes, BytesIO(content), limiter=encoding_limiter)
    except InvalidImageError as error:
        raise ValidationFailedError({"file": str(error)}) from error


async def lock_property_below_photo_limit(db_session: AsyncSession, property_id: UUID) -> Property:
    property_ = await select_property_for_update(db_session, property_id)
    if len(property_.photo_ids) >= PHOTO_LIMIT:
        raise PhotoLimitError(f"property_id={property_id} already has the maximum of {PHOTO_LIMIT} photos")
    return property_


async def add_photo(
    db_session: AsyncSession, property_id: UUID, contents: dict[ImageSize, bytes]
) -> Property:
    property_ = await lock_property_below_photo_limit(db_session, property_id)
    photo_id = uuid4()
    property_.photo_ids = [*property_.photo_ids, photo_id]
    await record_property_change(db_session, property_)
    await write_photo_files(photo_id, contents)
    return property_


async def remove_photo(db_session: AsyncSession, property_id: UUID, photo_id: UUID) -> Property:
    """Remove the photo from the property. The caller deletes its files after the commit."""
    property_ = await select_property_for_update(db_session, property_id)
    if photo_id not in property_.photo_ids:
        raise NotFoundError(f"property_id={property_id} has no photo_id={photo_id}")

    property_.photo_ids = [other_id for other_id in property_.photo_ids if other_id != photo_id]
    await record_property_change(db_session, property_)
    return property_
