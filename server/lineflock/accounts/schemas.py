import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, WithJsonSchema, validate_email

from lineflock.schemas import ApiModel, HexColor, ResponseModel, SafeText, Timestamp


def normalize_code(code: str) -> str:
    """Upper-case a typed or pasted code, and drop its spaces, hyphens and invisible characters."""
    return re.sub(r"\W", "", unicodedata.normalize("NFKC", code)).upper()


def normalize_email(text: str) -> str:
    _, email = validate_email(text)
    if not email.rpartition("@")[0].isascii():
        raise ValueError("the part before @ must be ASCII, or the code cannot be mailed")
    # `validate_email` lower-cases only the domain.
    return email.lower()


Email = Annotated[
    SafeText, AfterValidator(normalize_email), WithJsonSchema({"type": "string", "format": "email"})
]
TypedCode = Annotated[SafeText, Field(max_length=64), AfterValidator(normalize_code)]
Username = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9_]{3,20}$")]


class CodeRequest(ApiModel):
    email: Email


class VerificationRequest(ApiModel):
    email: Email
    code: TypedCode


class UsernameRequest(ApiModel):
    username: Username


class UserSchema(ResponseModel):
    id: UUID
    email: str
    username: str | None
    cursor_color: HexColor
    is_pro: bool
    pro_expires_at: Timestamp | None
    is_suspended: bool
    created_at: Timestamp


class SignInResponse(ResponseModel):
    token: str
    user: UserSchema
