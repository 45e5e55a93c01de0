from fastapi import APIRouter

from callwrap.account.schemas import Account
from callwrap.account.service import build_account, delete_user, lock_emails
from callwrap.auth.dependencies import AnyPrincipal, VerifiedPrincipal
from callwrap.auth.sessions import get_session_user, record_deleted_account_tokens
from callwrap.context import Context

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(principal: AnyPrincipal, context: Context) -> Account:
    with context.database.begin() as db:
        return build_account(db, get_session_user(db, principal.session_id))


@router.delete("", status_code=204)
def delete_account(principal: VerifiedPrincipal, context: Context) -> None:
    with context.database.begin() as db:
        lock_emails(db, principal.email)
        record_deleted_account_tokens(db, principal.user_id)
        delete_user(db, principal.user_id)
        # Before the commit, so that a disk error leaves an account that can be deleted again.
        context.file_storage.delete_user_files(principal.user_id)
