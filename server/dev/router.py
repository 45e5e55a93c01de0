from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field

from callwrap.account.schemas import AuthProvider
from callwrap.account.service import add_user, find_verified_user, lock_emails, mark_verified
from callwrap.auth.hashing import hash_secret
from callwrap.auth.schemas import AuthSession, Email, Password
from callwrap.auth.sessions import get_session_user, start_session
from callwrap.context import Context
from callwrap.notifications import NotificationType, notify_user
from callwrap.routes.dependencies import ClientCodeSender, VerifiedPrincipal
from callwrap.schemas import ApiModel, Instant, ShortText
from callwrap.sync.profile import fill_display_name
from callwrap.users import User

router = APIRouter(prefix="/dev")


class TrialRequest(ApiModel):
    ends_at: Instant


class UserRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    email: Email
    password: Password
    display_name: ShortText = ""


@router.post("/trial", status_code=204)
def set_trial_end(body: TrialRequest, principal: VerifiedPrincipal, context: Context) -> None:
    with context.database.begin() as db:
        get_session_user(db, principal.session_id).trial_ends_at = body.ends_at
        notify_user(db, principal.user_id, NotificationType.ACCOUNT_CHANGED)


@router.post("/users")
def ensure_user(body: UserRequest, code_sender: ClientCodeSender, context: Context) -> AuthSession:
    """Create a verified user if it is missing, set its password, and sign in."""
    password_hash = hash_secret(body.password)
    with context.database.begin() as db:
        lock_emails(db, body.email)
        user = find_verified_user(db, body.email)
        if user is None:
            user = User(id=body.id, email=body.email, auth_provider=AuthProvider.EMAIL)
            add_user(db, user, referral_code=None)
            mark_verified(db, user)
        user.password_hash = password_hash
        fill_display_name(db, user.id, body.display_name)
        return start_session(db, user, context.settings.token_secret, code_sender)
