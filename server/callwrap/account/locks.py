from uuid import UUID

from sqlmodel import Session, select

from callwrap.account.models import User
from callwrap.errors import build_unauthorized_error


def lock_user(db: Session, user_id: UUID) -> User:
    """Serialize a user's writes, so that revisions become visible in ascending order."""
    statement = select(User).where(User.id == user_id).with_for_update(key_share=True)
    user = db.exec(statement.execution_options(populate_existing=True)).first()
    if user is None:
        raise build_unauthorized_error("The account is deleted")
    return user
