"""Six-digit codes that prove control of an email address."""

import secrets
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Session

from callwrap.auth.hashing import compute_sha256, hash_secret, verify_secret
from callwrap.auth.models import EmailCode
from callwrap.auth.rate_limits import CODE_ATTEMPT_LIMIT, MAIL_LIMIT, RateLimiter
from callwrap.clock import get_now
from callwrap.errors import ApiError
from callwrap.mail import Mail
from callwrap.users import User

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


class CodePurpose(StrEnum):
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()
    DELETE_ACCOUNT = auto()


APP_CODE_TEMPLATE = """Your Callwrap code is {code}.

Enter it in the app within {minutes} minutes, and don't share it with anyone.
If you didn't ask for a code, you can ignore this email.
"""
DELETION_CODE_TEMPLATE = """Your code to delete your Callwrap account is {code}.

Enter it on the deletion page within {minutes} minutes, and don't share it with anyone.
It deletes your account and everything in it, and can't be undone.
If you didn't ask for this, ignore this email and your account stays as it is.
"""
MAIL_TEMPLATES = {
    CodePurpose.VERIFY_EMAIL: ("Confirm your email for Callwrap", APP_CODE_TEMPLATE),
    CodePurpose.RESET_PASSWORD: ("Reset your Callwrap password", APP_CODE_TEMPLATE),
    CodePurpose.DELETE_ACCOUNT: ("Delete your Callwrap account", DELETION_CODE_TEMPLATE),
}


@dataclass(frozen=True)
class CodeBinding:
    """What a code is valid for. `requester` is a session id or a reset token."""

    purpose: CodePurpose
    email: str
    requester: str


@dataclass(frozen=True)
class CodeSender:
    rate_limiter: RateLimiter
    # Sends the mail after a successful response, and so only after the commit.
    enqueue_mail: Callable[[Mail], None]


def issue_code(db: Session, binding: CodeBinding, user: User | None, sender: CodeSender) -> None:
    """Store a code in place of the requester's previous one, and mail it if `user` exists."""
    sender.rate_limiter.count_request(db, MAIL_LIMIT, binding.email)
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    email_code = EmailCode(
        purpose=binding.purpose,
        requester_hash=compute_sha256(binding.requester),
        email=binding.email,
        user_id=user.id if user else None,
        code_hash=hash_secret(code),
        attempt_count=0,
        expires_at=get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    db.merge(email_code)
    if user:
        subject, body_template = MAIL_TEMPLATES[binding.purpose]
        body = body_template.format(code=code, minutes=CODE_LIFETIME_MINUTES)
        sender.enqueue_mail(Mail(binding.email, subject, body, email_code.expires_at))


def bind_verification_code(email: str, session_id: UUID) -> CodeBinding:
    return CodeBinding(CodePurpose.VERIFY_EMAIL, email, str(session_id))


def send_verification_code(db: Session, user: User, session_id: UUID, sender: CodeSender) -> None:
    issue_code(db, bind_verification_code(user.email, session_id), user, sender)


def lock_code(db: Session, binding: CodeBinding) -> EmailCode | None:
    primary_key = (binding.purpose, compute_sha256(binding.requester))
    return db.get(EmailCode, primary_key, with_for_update=True)


def count_code_attempt(db: Session, binding: CodeBinding, rate_limiter: RateLimiter) -> None:
    """Commit this before `consume_code`, whose error would roll the counts back."""
    rate_limiter.count_request(db, CODE_ATTEMPT_LIMIT, binding.email)
    email_code = lock_code(db, binding)
    if email_code:
        email_code.attempt_count += 1


def consume_code(db: Session, binding: CodeBinding, code: str) -> User:
    """Delete the code and return its user, or raise a 400 error."""
    email_code = lock_code(db, binding)
    if (
        email_code is None
        or email_code.expires_at <= get_now()
        or email_code.attempt_count > MAX_CODE_ATTEMPTS
    ):
        raise ApiError(400, "code_expired", "code is expired, revoked or out of attempts")
    is_match = email_code.email == binding.email and verify_secret(code, email_code.code_hash)
    if not is_match or email_code.user_id is None:
        raise ApiError(400, "invalid_code", "code is not the one that was sent to email")
    db.delete(email_code)
    return db.get_one(User, email_code.user_id)
