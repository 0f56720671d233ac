import httpx
import pytest

from doorfolio.access_codes.errors import LockServiceUnavailableError
from doorfolio.access_codes.lock_client import parse_digits


@pytest.mark.parametrize(
    "body",
    [
        "<html>OK</html>",
        "{}",
        '{"code": 482913}',
        '{"code": "48291"}',
        '{"code": "482913570"}',
        '{"code": "482913\\n"}',
        '{"code": "48291A"}',
    ],
)
def test_malformed_reply_is_lock_service_unavailable(body):
    response = httpx.Response(200, text=body)

    with pytest.raises(
        LockServiceUnavailableError, match=r"^lock service reply has no code of 6 to 8 digits$"
    ):
        parse_digits(response)
