from uuid import uuid4

import pytest

CHUNK_BYTES = 64 * 1024
JSON_LIMIT_BYTES = 256 * 1024
IMAGE_LIMIT_BYTES = 20 * 1024 * 1024
FILE_PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'

pytestmark = pytest.mark.parametrize(
    ("path", "content_type", "limit_bytes"),
    [
        pytest.param("/operations/properties", "application/json", JSON_LIMIT_BYTES, id="json"),
        pytest.param("/delete-account", "application/x-www-form-urlencoded", JSON_LIMIT_BYTES, id="form"),
        pytest.param(
            f"/operations/properties/{uuid4()}/photos",
            "multipart/form-data; boundary=boundary",
            IMAGE_LIMIT_BYTES,
            id="image",
        ),
    ],
)


class InfiniteBody:
    read_byte_count = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        while True:
            self.read_byte_count += CHUNK_BYTES
            yield b"x" * CHUNK_BYTES


async def test_oversized_content_length_is_refused_without_reading_the_body(
    operations_client, path, content_type, limit_bytes
):
    body = InfiniteBody()
    headers = {"Content-Type": content_type, "Content-Length": str(2 * limit_bytes)}

    response = await operations_client.post(path, content=body, headers=headers)

    assert response.status_code == 413
    assert body.read_byte_count == 0


async def test_chunked_body_is_read_only_up_to_the_limit(operations_client, path, content_type, limit_bytes):
    body = InfiniteBody()

    response = await operations_client.post(path, content=body, headers={"Content-Type": content_type})

    assert response.json()["code"] == "payload_too_large"
    assert limit_bytes <= body.read_byte_count <= limit_bytes + CHUNK_BYTES
