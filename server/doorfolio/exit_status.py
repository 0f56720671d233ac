from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError

from doorfolio.errors import ApiError


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Report a violated rule, an invalid argument or an invalid setting in one line, with exit status 1."""
    try:
        yield
    except ApiError as error:
        raise SystemExit(f"{error.code}: {error.detail}") from error
    except ValidationError as error:
        messages = (": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors())
        raise SystemExit(f"validation_failed: {'; '.join(messages)}") from error
