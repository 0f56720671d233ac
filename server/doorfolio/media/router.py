from uuid import UUID

import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from doorfolio.error_responses import describe_errors
from doorfolio.errors import NotFoundError
from doorfolio.media.images import ImageSize
from doorfolio.media.storage import build_photo_path

# Each upload gets a new photo_id, so the content of a URL never changes.
CACHE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

router = APIRouter(tags=["media"])


@router.get(
    "/media/photos/{photo_id}/{size}.webp",
    response_class=FileResponse,
    responses={200: {"content": {"image/webp": {}}}, **describe_errors(NotFoundError)},
)
async def get_photo(photo_id: UUID, size: ImageSize) -> FileResponse:
    """Needs no token, because listing photos are marketing material and `photo_id` is random."""
    photo_path = build_photo_path(photo_id, size)
    if not await aiofiles.os.path.isfile(photo_path):
        raise NotFoundError(f"photo_id={photo_id} does not exist")
    return FileResponse(photo_path, media_type="image/webp", headers=CACHE_HEADERS)
