from uuid import UUID

from fastapi import BackgroundTasks
from sqlmodel import Session, col, delete, update

from callwrap.auth.apple_tokens import queue_apple_revocations
from callwrap.auth.hashing import compute_sha256
from callwrap.auth.models import DeletedAccount, RevokedToken
from callwrap.auth.schemas import RevocationReason
from callwrap.auth.sessions import revoke_sessions
from callwrap.context import AppContext
from callwrap.users import User, lock_user


def is_user_deleted(db: Session, user_id: UUID) -> bool:
    return db.get(DeletedAccount, compute_sha256(str(user_id))) is not None


def delete_user(
    db: Session, user_id: UUID, background_tasks: BackgroundTasks, context: AppContext
) -> None:
    """Delete a user's files and, through cascading foreign keys, every row that the user owns."""
    # A provider's sign-in can bypass the email lock, and its session must be revoked too.
    lock_user(db, user_id)
    reason = RevocationReason.ACCOUNT_DELETED
    revoke_sessions(db, user_id, reason)
    # A device that was signed out earlier still holds a copy of the account.
    db.exec(update(RevokedToken).where(col(RevokedToken.user_id) == user_id).values(reason=reason))
    db.merge(DeletedAccount(user_id_hash=compute_sha256(str(user_id))))
    queue_apple_revocations(db, user_id)
    db.exec(delete(User).where(col(User.id) == user_id))
    # Before the commit, so that a disk error leaves an account that can be deleted again.
    context.file_storage.delete_user_files(user_id)
    background_tasks.add_task(context.apple_tokens.flush_revocations)
