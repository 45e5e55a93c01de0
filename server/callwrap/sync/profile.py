"""The server's own writes to a profile."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import Session

from callwrap.clock import get_now
from callwrap.schemas import MAX_SHORT_TEXT_LENGTH
from callwrap.sync.push import apply_push
from callwrap.sync.records.profiles import DEFAULT_TAX_RATE_PCT, Profile, ProfileRow, Theme
from callwrap.sync.schemas import PushRequest, RecordBatch
from callwrap.users import lock_user


def create_profile(db: Session, user_id: UUID) -> None:
    profile = Profile(
        id=user_id,
        updated_at=get_now(),
        deleted_at=None,
        display_name="",
        photo_url=None,
        reel_url=None,
        tax_rate_pct=DEFAULT_TAX_RATE_PCT,
        theme=Theme.SYSTEM,
        default_rates=[],
        custom_studio_zones=[],
        default_role_type=None,
        union_status=None,
        work_state=None,
        is_setup_dismissed=False,
        is_meal_reminder_enabled=True,
        is_wrap_reminder_enabled=True,
        is_evening_reminder_enabled=True,
        is_on_set_notification_enabled=True,
        is_overdue_alert_enabled=True,
        agent_commission_pct=0,
        manager_commission_pct=0,
        invoice_details="",
        health_plan_threshold_cents=None,
        health_plan_threshold_year=None,
        health_plan_first_quarter=None,
        health_plan_prior_earnings=[],
        claim_week_start=None,
    )
    apply_push(db, lock_user(db, user_id), PushRequest(records=RecordBatch(profiles=[profile])))


def fill_display_name(db: Session, user_id: UUID, display_name: str) -> None:
    """Set `display_name`, unless it is blank or the profile already has a name."""
    user = lock_user(db, user_id)
    profile = Profile.model_validate(db.get_one(ProfileRow, (user_id, user_id)))
    if profile.display_name or not display_name.strip():
        return
    base_updated_at = {"profiles": {str(user_id): profile.updated_at}}
    profile.display_name = display_name.strip()[:MAX_SHORT_TEXT_LENGTH]
    # The smallest increment, so that an edit that is pending on a device still wins.
    profile.updated_at += timedelta(milliseconds=1)
    records = RecordBatch(profiles=[profile])
    apply_push(db, user, PushRequest(records=records, base_updated_at=base_updated_at))
