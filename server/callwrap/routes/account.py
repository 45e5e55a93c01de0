from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from callwrap.account.schemas import Account, DeletionStatus
from callwrap.account.service import build_account, lock_emails
from callwrap.account_deletion import delete_user, is_user_deleted
from callwrap.auth.rate_limits import REFERRAL_LIMIT
from callwrap.auth.schemas import ReferralRequest
from callwrap.auth.sessions import get_session_user
from callwrap.billing.referrals import record_referral
from callwrap.context import Context
from callwrap.routes.dependencies import (
    AccessTokenRoute,
    Claims,
    ClientRateLimiter,
    VerifiedPrincipal,
)

router = APIRouter(prefix="/account", tags=["account"], route_class=AccessTokenRoute)


@router.get("")
def get_account(claims: Claims, context: Context) -> Account:
    with context.database.begin() as db:
        return build_account(db, get_session_user(db, claims.session_id))


@router.post("/referral")
def enter_referral_code(
    body: ReferralRequest,
    principal: VerifiedPrincipal,
    rate_limiter: ClientRateLimiter,
    context: Context,
) -> Account:
    with context.database.begin() as db:
        rate_limiter.count_request(db, REFERRAL_LIMIT, principal.email)
    with context.database.begin() as db:
        record_referral(db, body.referral_code, principal.user_id)
        return build_account(db, get_session_user(db, principal.session_id))


@router.get("/deletions/{user_id}")
def get_deletion_status(
    user_id: UUID, _principal: VerifiedPrincipal, context: Context
) -> DeletionStatus:
    """`isDeleted` is false both for an existing account and for an unknown one."""
    with context.database.begin() as db:
        return DeletionStatus(is_deleted=is_user_deleted(db, user_id))


@router.delete("", status_code=204)
def delete_account(
    principal: VerifiedPrincipal, background_tasks: BackgroundTasks, context: Context
) -> None:
    with context.database.begin() as db:
        lock_emails(db, principal.email)
        delete_user(db, principal.user_id, background_tasks, context)
