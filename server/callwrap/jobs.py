from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from sqlmodel import col, delete

from callwrap.auth.models import (
    AppleRevocation,
    EmailCode,
    RateLimitCounter,
    RevokedToken,
    UserSession,
)
from callwrap.clock import get_now
from callwrap.context import AppContext
from callwrap.database import try_advisory_lock
from callwrap.sync.file_cleanup import delete_unreferenced_files

CLEANUP_LOCK_NAME = "job:cleanup"
MAIL_RETRY_INTERVAL_SECONDS = 30


def run_cleanup(context: AppContext) -> None:
    """Delete expired rows and unreferenced files, unless another worker is doing so."""
    with context.database.begin() as db:
        if not try_advisory_lock(db, CLEANUP_LOCK_NAME):
            return
        context.file_storage.delete_abandoned_uploads()
        delete_unreferenced_files(db, context.file_storage)
        for model in (EmailCode, UserSession, RevokedToken, AppleRevocation, RateLimitCounter):
            db.exec(delete(model).where(col(model.expires_at) <= get_now()))


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_cleanup, "cron", minute=0, args=[context])
    scheduler.add_job(context.apple_tokens.revoke_queued_tokens, "interval", hours=1)
    # This job takes no lock, because each worker retries the mail in its own memory.
    scheduler.add_job(
        context.mailer.retry_failed_mails, "interval", seconds=MAIL_RETRY_INTERVAL_SECONDS
    )
    return scheduler
