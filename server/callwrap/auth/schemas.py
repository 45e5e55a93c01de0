from enum import StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from callwrap.account.schemas import Account
from callwrap.errors import ErrorBody
from callwrap.schemas import ApiModel, RequiredText, ShortText, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_IDENTITY_TOKEN_LENGTH = 8000


def normalize_email(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, and would deliver to a different address.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email.lower()


def normalize_code(code: str) -> str:
    return "".join(code.split()).replace("-", "").upper()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]
Password = Annotated[Text, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
TypedCode = Annotated[ShortText, AfterValidator(normalize_code)]


class EmailAuthMode(StrEnum):
    SIGN_UP = auto()
    SIGN_IN = auto()


class EmailAuthRequest(ApiModel):
    mode: EmailAuthMode
    email: Email
    password: Password
    referral_code: TypedCode | None = None


class VerifyRequest(ApiModel):
    email: Email
    code: TypedCode


class ChangeEmailRequest(ApiModel):
    email: Email


class ProviderAuthRequest(ApiModel):
    identity_token: Text = Field(max_length=MAX_IDENTITY_TOKEN_LENGTH)
    referral_code: TypedCode | None = None


class AppleAuthRequest(ProviderAuthRequest):
    nonce: RequiredText
    display_name: ShortText | None = None
    authorization_code: ShortText | None = None


class ReferralRequest(ApiModel):
    referral_code: TypedCode


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetTicket(ApiModel):
    reset_token: str


class PasswordResetConfirmation(ApiModel):
    reset_token: ShortText
    email: Email
    code: TypedCode
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: ShortText


class RevocationReason(StrEnum):
    ACCOUNT_DELETED = auto()
    PASSWORD_RESET = auto()
    EMAIL_CHANGED = auto()
    TOO_MANY_SESSIONS = auto()


class RefreshErrorBody(ErrorBody):
    reason: RevocationReason | None


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class AuthSession(TokenPair):
    account: Account
