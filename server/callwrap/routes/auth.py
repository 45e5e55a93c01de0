import secrets

from fastapi import APIRouter, BackgroundTasks

from callwrap.account.schemas import Account, AuthProvider
from callwrap.account.service import build_account, lock_emails
from callwrap.auth import email_accounts
from callwrap.auth.codes import (
    CodeBinding,
    CodePurpose,
    bind_verification_code,
    count_code_attempt,
    send_verification_code,
)
from callwrap.auth.identity import Identity
from callwrap.auth.provider_accounts import resolve_identity
from callwrap.auth.rate_limits import SIGN_IN_LIMIT, RateLimiter
from callwrap.auth.schemas import (
    AppleAuthRequest,
    AuthSession,
    ChangeEmailRequest,
    EmailAuthMode,
    EmailAuthRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    PasswordResetTicket,
    ProviderAuthRequest,
    RefreshErrorBody,
    RefreshTokenRequest,
    TokenPair,
    VerifyRequest,
)
from callwrap.auth.sessions import (
    get_session_user,
    revoke_session,
    rotate_refresh_token,
    start_session,
)
from callwrap.context import AppContext, Context
from callwrap.errors import ApiError
from callwrap.routes.dependencies import (
    AccessTokenRoute,
    AnyPrincipal,
    ClientCodeSender,
    ClientRateLimiter,
)

router = APIRouter(prefix="/auth", tags=["auth"])
session_router = APIRouter(prefix="/auth", tags=["auth"], route_class=AccessTokenRoute)


@router.post("/email")
def authenticate_with_email(
    body: EmailAuthRequest,
    rate_limiter: ClientRateLimiter,
    code_sender: ClientCodeSender,
    context: Context,
) -> AuthSession:
    is_sign_up = body.mode == EmailAuthMode.SIGN_UP
    with context.database.begin() as db:
        # A sign-up guesses no password, and the mail limit covers its address.
        rate_limiter.count_request(db, SIGN_IN_LIMIT, None if is_sign_up else body.email)
    with context.database.begin() as db:
        if is_sign_up:
            user = email_accounts.register_user(db, body.email, body.password, body.referral_code)
        else:
            user = email_accounts.authenticate_password(db, body.email, body.password)
        return start_session(db, user, context.settings.token_secret, code_sender)


@session_router.post("/verify")
def verify_email(
    body: VerifyRequest, principal: AnyPrincipal, rate_limiter: ClientRateLimiter, context: Context
) -> Account:
    """The account's id changes if a provider identity joins an existing verified account."""
    binding = bind_verification_code(body.email, principal.session_id)
    with context.database.begin() as db:
        count_code_attempt(db, binding, rate_limiter)
    with context.database.begin() as db:
        return build_account(db, email_accounts.confirm_email(db, principal, binding, body.code))


@session_router.post("/verify/resend", status_code=204)
def resend_code(principal: AnyPrincipal, code_sender: ClientCodeSender, context: Context) -> None:
    with context.database.begin() as db:
        lock_emails(db, principal.email)
        user = get_session_user(db, principal.session_id)
        if not user.email_verified:
            send_verification_code(db, user, principal.session_id, code_sender)


@session_router.post("/change-email")
def change_email(
    body: ChangeEmailRequest,
    principal: AnyPrincipal,
    rate_limiter: ClientRateLimiter,
    code_sender: ClientCodeSender,
    context: Context,
) -> AuthSession:
    with context.database.begin() as db:
        rate_limiter.count_request(db, SIGN_IN_LIMIT)
    with context.database.begin() as db:
        user = email_accounts.replace_unverified_email(db, principal, body.email)
        return start_session(db, user, context.settings.token_secret, code_sender)


def verify_identity(
    provider: AuthProvider,
    identity_token: str,
    rate_limiter: RateLimiter,
    context: AppContext,
    nonce: str | None = None,
) -> Identity:
    verify_token = context.identity_verifiers.get(provider)
    if verify_token is None:
        raise ApiError(400, "provider_not_configured", f"{provider} has no configured audience")
    with context.database.begin() as db:
        rate_limiter.count_request(db, SIGN_IN_LIMIT)
    return verify_token(identity_token, nonce)


@router.post("/apple")
def authenticate_with_apple(
    body: AppleAuthRequest,
    rate_limiter: ClientRateLimiter,
    code_sender: ClientCodeSender,
    background_tasks: BackgroundTasks,
    context: Context,
) -> AuthSession:
    identity = verify_identity(
        AuthProvider.APPLE, body.identity_token, rate_limiter, context, body.nonce
    )
    identity.display_name = body.display_name or identity.display_name
    if body.authorization_code:
        background_tasks.add_task(
            context.apple_tokens.exchange_code, identity, body.authorization_code
        )
    with context.database.begin() as db:
        user = resolve_identity(db, AuthProvider.APPLE, identity, body.referral_code)
        return start_session(db, user, context.settings.token_secret, code_sender)


@router.post("/google")
def authenticate_with_google(
    body: ProviderAuthRequest,
    rate_limiter: ClientRateLimiter,
    code_sender: ClientCodeSender,
    context: Context,
) -> AuthSession:
    identity = verify_identity(AuthProvider.GOOGLE, body.identity_token, rate_limiter, context)
    with context.database.begin() as db:
        user = resolve_identity(db, AuthProvider.GOOGLE, identity, body.referral_code)
        return start_session(db, user, context.settings.token_secret, code_sender)


@router.post("/password-reset")
def request_password_reset(
    body: PasswordResetRequest, code_sender: ClientCodeSender, context: Context
) -> PasswordResetTicket:
    reset_token = secrets.token_urlsafe()
    binding = CodeBinding(CodePurpose.RESET_PASSWORD, body.email, reset_token)
    with context.database.begin() as db:
        email_accounts.send_reset_code(db, binding, code_sender)
    return PasswordResetTicket(reset_token=reset_token)


@router.post("/password-reset/confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation,
    rate_limiter: ClientRateLimiter,
    code_sender: ClientCodeSender,
    context: Context,
) -> AuthSession:
    binding = CodeBinding(CodePurpose.RESET_PASSWORD, body.email, body.reset_token)
    with context.database.begin() as db:
        count_code_attempt(db, binding, rate_limiter)
    with context.database.begin() as db:
        user = email_accounts.reset_password(db, binding, body.code, body.password)
        return start_session(db, user, context.settings.token_secret, code_sender)


@router.post("/refresh", responses={401: {"model": RefreshErrorBody}})
def refresh_session(body: RefreshTokenRequest, context: Context) -> TokenPair:
    with context.database.begin() as db:
        return rotate_refresh_token(db, body.refresh_token, context.settings.token_secret)


@router.post("/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest, context: Context) -> None:
    with context.database.begin() as db:
        revoke_session(db, body.refresh_token)
