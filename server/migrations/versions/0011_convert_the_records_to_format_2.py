"""Convert the records to format 2.

src/domain/upgrade is the same conversion on a device, and both must give equal records. Every id,
revision and updated_at stays, so that a device's queued edits still find their base version.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from alembic import op

from migrations import format_1_pay
from migrations.format_1_pay import Row

revision = "0011"
down_revision = "0010"

Fields = dict[str, Any]

TOLERANCE_CENTS = 5
MAX_AMOUNT_CENTS = 100_000_000
MAX_TOTAL_CENTS = 2_000_000_000
ESTIMATE_NOTE = "The amount received is an estimate."
NEUTRAL_PAY_RULES = {
    "guarantee_includes_overtime": False,
    "meal_premium_hours": 0,
    "change_out_exempt_minutes": 0,
    "travel_overtime_factor": None,
    "weekly_overtime_cap_cents": None,
}
NEW_MEAL_FIELDS = {
    "is_start_second_occurrence": False,
    "is_end_second_occurrence": False,
    "is_grace": False,
}

CONVERT_PROFILES = """
    UPDATE profiles SET
        default_rates = (
            SELECT coalesce(jsonb_agg(rate || '{"guaranteed_hours": null}' ORDER BY index), '[]')
            FROM jsonb_array_elements(default_rates) WITH ORDINALITY AS rates (rate, index)
        ),
        custom_studio_zones = CASE jsonb_typeof(custom_studio_zone)
            WHEN 'object'
            THEN jsonb_build_array(custom_studio_zone || '{"id": "custom", "name": "Your zone"}')
            ELSE '[]'
        END
"""
# A shoot that was edited after its deletion also gets back its paycheck and payment.
RESTORE_WITH_SHOOT = """
    UPDATE {table_name} AS child SET deleted_at = NULL FROM shoots
    WHERE (shoots.user_id, shoots.id) = (child.user_id, child.id)
        AND child.deleted_at IS NOT NULL
        AND shoots.deleted_at IS NULL AND shoots.updated_at > child.updated_at
"""
# Format 1 deleted a shoot's children with it. Format 2 hides them, so the shoot can return whole.
UNDO_CASCADE = """
    UPDATE {table_name} AS child SET deleted_at = NULL FROM shoots
    WHERE (shoots.user_id, shoots.id) = (child.user_id, child.{column_name})
        AND child.deleted_at = shoots.deleted_at
"""
COPY_PAYMENTS = """
    INSERT INTO payments (
        user_id, id, revision, updated_at, deleted_at,
        received_date, received_cents, pay_stub_gross_cents, tax_rate_pct, production_id,
        shoot_ids, kind, note, distinct_payment_ids
    )
    SELECT
        user_id, id, payment.revision, payment.updated_at, payment.deleted_at,
        received_date, received_cents, pay_stub_gross_cents, coalesce(tax_rate_pct, 25),
        production_id, jsonb_build_array(id), 'wages', '', '[]'
    FROM paycheck_payments AS payment
        LEFT JOIN paychecks USING (user_id, id)
        LEFT JOIN shoots USING (user_id, id)
"""
SHOOT_ID_COLUMNS = {"paychecks": "id", "follow_ups": "shoot_id", "wardrobe_items": "shoot_id"}


def is_live(row: Row | None) -> bool:
    return row is not None and row.deleted_at is None


def is_paid(paycheck: Row | None, payment: Row | None) -> bool:
    return is_live(paycheck) and is_live(payment) and payment.received_date is not None


def has_confirmed_times(shoot: Row, paycheck: Row | None, payment: Row | None) -> bool:
    """A payment confirms a day's times, and so does a paycheck saved on or after its date."""
    if shoot.wrap_time is None or not is_live(paycheck):
        return False
    saved_at: datetime = paycheck.updated_at.astimezone(format_1_pay.get_time_zone(shoot))
    return is_paid(paycheck, payment) or saved_at.date() >= shoot.date


def convert_shoot(
    shoot: Row, paycheck: Row | None, payment: Row | None, has_fitting: bool
) -> Fields:
    is_confirmed = has_confirmed_times(shoot, paycheck, payment)

    def is_planned(clock_minute: int) -> bool:
        return not is_confirmed and format_1_pay.get_instant(shoot, clock_minute) > shoot.updated_at

    derived_minutes = shoot.pay_rules["fitting_minimum_minutes"] if has_fitting else 0
    is_paid_cancellation = shoot.is_canceled and is_paid(paycheck, payment)
    return {
        "is_wrap_planned": (
            shoot.wrap_time is not None and is_planned(format_1_pay.get_wrap_clock_minute(shoot))
        ),
        "meal_breaks": [
            {
                **NEW_MEAL_FIELDS,
                **meal,
                "id": f"meal_{index}",
                "is_planned": is_planned(format_1_pay.get_meal_clock_minute(shoot, meal)),
            }
            for index, meal in enumerate(shoot.meal_breaks)
        ],
        "pay_rules": NEUTRAL_PAY_RULES | shoot.pay_rules,
        "fitting_minutes": (
            None if shoot.fitting_minutes == derived_minutes else shoot.fitting_minutes
        ),
        "cancellation_pay_pct": format_1_pay.PERCENT if is_paid_cancellation else 0,
    }


def collect_overrides(paycheck: Row) -> dict[str, int]:
    overrides = {
        line["id"]: line["amount_cents"]
        for line in paycheck.pay_lines
        if line["is_edited"] and line["calculated_cents"] is not None
        if line["kind"] != "meal_penalty"
    }
    penalty_lines = [line for line in paycheck.pay_lines if line["kind"] == "meal_penalty"]
    if any(line["is_edited"] for line in penalty_lines):
        overrides["meal_penalty"] = sum(line["amount_cents"] for line in penalty_lines)
    return overrides


def list_custom_lines(paycheck: Row) -> list[Fields]:
    return [
        {
            "id": line["id"].replace("custom_", "", 1) or line["id"],
            "label": line["label"] or "",
            "amount_cents": line["amount_cents"],
        }
        for line in paycheck.pay_lines
        if line["calculated_cents"] is None
    ]


def calculate_difference_cents(shoot: Row, paycheck: Row) -> int:
    """Return a paid day's recalculated gross less its stored gross."""
    if shoot.is_canceled:
        return 0
    lines = format_1_pay.calculate_lines(shoot)
    for line_id, cents in collect_overrides(paycheck).items():
        # An override outlasts its rule, but not its adjustment.
        if lines.get(line_id) or not line_id.startswith("adjustment_"):
            lines[line_id] = cents
    custom_cents = sum(line["amount_cents"] for line in list_custom_lines(paycheck))
    return max(0, sum(lines.values()) + custom_cents) - paycheck.gross_cents


def calculate_dismissed_cents(paycheck: Row, payment: Row, difference_cents: int) -> int:
    """Hide each shortfall that format 1 did not show, and none that it did."""
    stub_cents = payment.pay_stub_gross_cents
    stored_shortfall_cents = 0 if stub_cents is None else paycheck.gross_cents - stub_cents
    was_shown = stored_shortfall_cents > TOLERANCE_CENTS and not payment.is_shortfall_dismissed
    dismissed_cents = difference_cents + (0 if was_shown else stored_shortfall_cents)
    return min(dismissed_cents, MAX_TOTAL_CENTS) if dismissed_cents > TOLERANCE_CENTS else 0


def convert_pay(shoot: Row | None, paycheck: Row, payment: Row | None) -> tuple[Fields, Fields]:
    """Return the changes to the paycheck and those to its copied payment."""
    overrides = collect_overrides(paycheck)
    dismissed_cents, payment_changes = 0, {}
    if shoot is not None and is_paid(paycheck, payment):
        difference_cents = calculate_difference_cents(shoot, paycheck)
        dismissed_cents = calculate_dismissed_cents(paycheck, payment, difference_cents)
        # Format 1 counted a canceled day that was paid at its whole gross.
        if shoot.is_canceled:
            overrides["cancellation"] = paycheck.gross_cents
        # The estimate would follow the recalculated gross and change past income.
        has_amount = payment.received_cents is not None or payment.pay_stub_gross_cents is not None
        if difference_cents != 0 and not has_amount:
            received_cents = min(paycheck.take_home_cents, MAX_AMOUNT_CENTS)
            payment_changes = {"received_cents": received_cents, "note": ESTIMATE_NOTE}
    paycheck_changes = {
        "line_overrides": [{"id": key, "amount_cents": cents} for key, cents in overrides.items()],
        "custom_lines": list_custom_lines(paycheck),
        "expected_date": paycheck.expected_date if paycheck.is_expected_date_edited else None,
        "dismissed_shortfall_cents": dismissed_cents,
    }
    return paycheck_changes, payment_changes


def convert_days(metadata: sa.MetaData, user_id: UUID) -> None:
    def load_rows(table_name: str) -> dict[UUID, Row]:
        query = metadata.tables[table_name].select().filter_by(user_id=user_id)
        return {row.id: row for row in op.get_bind().execute(query)}

    def update_row(table_name: str, row_id: UUID, changes: Fields) -> None:
        statement = metadata.tables[table_name].update().filter_by(user_id=user_id, id=row_id)
        op.execute(statement.values(changes))

    shoots, paychecks = load_rows("shoots"), load_rows("paychecks")
    payments, items = load_rows("paycheck_payments"), load_rows("wardrobe_items")
    fitting_ids = {item.shoot_id for item in items.values() if item.fitting and is_live(item)}
    for day_id in shoots.keys() | paychecks.keys():
        shoot, paycheck, payment = shoots.get(day_id), paychecks.get(day_id), payments.get(day_id)
        if shoot is not None:
            changes = convert_shoot(shoot, paycheck, payment, has_fitting=day_id in fitting_ids)
            update_row("shoots", day_id, changes)
        if paycheck is not None:
            paycheck_changes, payment_changes = convert_pay(shoot, paycheck, payment)
            update_row("paychecks", day_id, paycheck_changes)
            if payment_changes:
                update_row("payments", day_id, payment_changes)


def upgrade() -> None:
    op.execute(CONVERT_PROFILES)
    for table_name in ("paychecks", "paycheck_payments"):
        op.execute(RESTORE_WITH_SHOOT.format(table_name=table_name))
    for table_name, column_name in SHOOT_ID_COLUMNS.items():
        op.execute(UNDO_CASCADE.format(table_name=table_name, column_name=column_name))
    op.execute(COPY_PAYMENTS)

    metadata = sa.MetaData()
    metadata.reflect(op.get_bind())
    for user_id in op.get_bind().scalars(sa.text("SELECT id FROM users")).all():
        convert_days(metadata, user_id)


def downgrade() -> None:
    """Revision 0012 refuses to downgrade a database that has records."""
