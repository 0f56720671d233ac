import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from tests.factories.properties import create_property
from tests.factories.rows import reload_row
from tests.media.sample_images import build_image_file, build_png_header, build_truncated_file

IMAGE_FILE = build_image_file()
MAX_IMAGE_BYTES = 20 * 1024 * 1024


@pytest.fixture(autouse=True)
def list_media_files(override_settings, tmp_path):
    override_settings(media_directory=tmp_path)
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]


@pytest.fixture
async def property_():
    return await create_property()


async def upload_photo(operations_client, property_id, content=IMAGE_FILE):
    return await operations_client.post(
        f"/operations/properties/{property_id}/photos", files={"file": ("photo.jpg", content, "image/jpeg")}
    )


@pytest.mark.parametrize(
    ("url_field", "expected_width"), [("thumbnailUrl", 320), ("cardUrl", 1080), ("fullUrl", 1200)]
)
async def test_uploaded_photo_is_served_in_each_size(
    operations_client, client, property_, url_field, expected_width
):
    upload_response = await upload_photo(operations_client, property_.id, build_image_file(size=(1200, 800)))

    response = await client.get(upload_response.json()["images"][0][url_field])

    assert response.headers["Content-Type"] == "image/webp"
    assert Image.open(BytesIO(response.content)).width == expected_width


async def test_photo_is_served_with_immutable_cache_headers(operations_client, client, property_):
    upload_response = await upload_photo(operations_client, property_.id)

    response = await client.get(upload_response.json()["photos"][0])

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_photos_lists_the_full_sizes_in_upload_order(operations_client, property_):
    first_response = await upload_photo(operations_client, property_.id)

    response = await upload_photo(operations_client, property_.id)

    assert response.json()["photos"] == [
        first_response.json()["images"][0]["fullUrl"],
        response.json()["images"][1]["fullUrl"],
    ]


async def test_concurrent_uploads_are_all_kept(operations_client, property_):
    await asyncio.gather(*(upload_photo(operations_client, property_.id) for _ in range(8)))

    assert len((await reload_row(property_)).photo_ids) == 8


async def test_file_of_exactly_20_mb_is_accepted(operations_client, property_):
    response = await upload_photo(operations_client, property_.id, IMAGE_FILE.ljust(MAX_IMAGE_BYTES))

    assert response.status_code == 201


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
async def test_file_over_20_mb_returns_413_and_leaves_no_file(
    operations_client, property_, list_media_files, excess_byte_count
):
    content = IMAGE_FILE.ljust(MAX_IMAGE_BYTES + excess_byte_count)

    response = await upload_photo(operations_client, property_.id, content)

    assert response.status_code == 413
    assert list_media_files() == []


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"<html></html>", "not a JPEG, PNG, WebP or HEIC"),
        (build_truncated_file("JPEG"), "corrupt or truncated"),
        (build_png_header(9000, 9000), "exceeds 64 megapixels"),
    ],
    ids=["html", "truncated", "too_many_pixels"],
)
async def test_invalid_image_returns_422_and_leaves_no_file(
    operations_client, property_, list_media_files, content, expected_cause
):
    response = await upload_photo(operations_client, property_.id, content)

    assert response.status_code == 422
    assert expected_cause in response.json()["fieldErrors"]["file"]
    assert list_media_files() == []


async def test_upload_to_an_unknown_property_returns_404_and_leaves_no_file(
    operations_client, list_media_files
):
    response = await upload_photo(operations_client, uuid4())

    assert response.status_code == 404
    assert list_media_files() == []


async def test_31st_photo_returns_409_and_leaves_no_file(operations_client, list_media_files):
    property_ = await create_property(photo_ids=[uuid4() for _ in range(30)])

    response = await upload_photo(operations_client, property_.id)

    assert (response.status_code, response.json()["code"]) == (409, "photo_limit_reached")
    assert list_media_files() == []


async def test_delete_removes_only_that_photo_from_the_property(operations_client):
    photo_ids = [uuid4(), uuid4()]
    property_ = await create_property(photo_ids=photo_ids)

    response = await operations_client.delete(f"/operations/properties/{property_.id}/photos/{photo_ids[0]}")

    assert [image["id"] for image in response.json()["images"]] == [str(photo_ids[1])]


async def test_deleted_photo_is_no_longer_stored_or_served(
    operations_client, client, property_, list_media_files
):
    [image] = (await upload_photo(operations_client, property_.id)).json()["images"]

    await operations_client.delete(f"/operations/properties/{property_.id}/photos/{image['id']}")

    assert list_media_files() == []
    assert (await client.get(image["fullUrl"])).status_code == 404


async def test_photo_cannot_be_deleted_through_another_property(
    operations_client, property_, list_media_files
):
    [image] = (await upload_photo(operations_client, property_.id)).json()["images"]
    other_property = await create_property()

    response = await operations_client.delete(
        f"/operations/properties/{other_property.id}/photos/{image['id']}"
    )

    assert response.status_code == 404
    assert len(list_media_files()) == 3


async def test_31st_photo_is_refused_before_it_is_decoded(operations_client):
    property_ = await create_property(photo_ids=[uuid4() for _ in range(30)])

    response = await upload_photo(operations_client, property_.id, b"not an image")

    assert response.json()["code"] == "photo_limit_reached"
