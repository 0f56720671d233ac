import re
from typing import Annotated

from pydantic import AfterValidator, Field

from doorfolio.auth.schemas import NewPassword, Password
from doorfolio.fields import Email, Name, constrain_text
from doorfolio.schemas import RequestModel
from doorfolio.text import remove_marks

RESET_CODE_LENGTH = 6


def normalize_reset_code(value: str) -> str:
    digits = re.sub(r"[\s.-]", "", remove_marks(value))
    if len(digits) != RESET_CODE_LENGTH or not digits.isdecimal():
        raise ValueError(f"must be {RESET_CODE_LENGTH} digits")
    return digits


ResetCode = Annotated[str, constrain_text(max_length=32), AfterValidator(normalize_reset_code)]


class PasswordResetRequestCreate(RequestModel):
    email: Email


class PasswordResetCreate(RequestModel):
    email: Email
    code: ResetCode = Field(description=f"The {RESET_CODE_LENGTH} digits in the mail.", examples=["004817"])
    new_password: NewPassword
    device_name: Name | None = None


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword
