from pydantic import Field

from doorfolio.schemas import RequestModel


class TokenMessage(RequestModel):
    token: str = Field(max_length=1000)
