from uuid import UUID

from pydantic import with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict


# A dictionary, because a Portfolio page holds about 100 photos and model instances are slower to build.
@with_config(alias_generator=to_camel)
class PropertyImage(TypedDict):
    """The sizes of one photo, as paths on this server."""

    id: UUID
    thumbnail_url: str
    card_url: str
    full_url: str


def build_base_url(photo_id: UUID) -> str:
    return f"/media/photos/{photo_id!s}"


def build_full_url(photo_id: UUID) -> str:
    return f"{build_base_url(photo_id)}/full.webp"


def build_property_image(photo_id: UUID) -> PropertyImage:
    base_url = build_base_url(photo_id)
    return {
        "id": photo_id,
        "thumbnail_url": f"{base_url}/thumbnail.webp",
        "card_url": f"{base_url}/card.webp",
        "full_url": f"{base_url}/full.webp",
    }
