"""Dates are `MM-DD` in 2027. The trial ends on January 15."""

from datetime import UTC, datetime
from itertools import permutations
from uuid import uuid4

import pytest

from callwrap.billing.entitlement import derive_subscription
from callwrap.billing.schemas import BillingEvent


def parse_day(day):
    return datetime.fromisoformat(f"2027-{day}").replace(tzinfo=UTC)


def build_event(event_type, day, plan=None, until=None):
    return BillingEvent(
        id=str(uuid4()),
        user_id=uuid4(),
        occurred_at=parse_day(day),
        type=event_type,
        plan=plan,
        period_end=until and parse_day(until),
    )


def build_payment(day, until=None, plan="monthly"):
    return build_event("invoice_paid", day, plan, until)


def derive_subscription_at(day, events=(), credit_days=()):
    credit_instants = [parse_day(credit_day) for credit_day in credit_days]
    return derive_subscription(parse_day("01-15"), events, credit_instants, parse_day(day))


def get_access(subscription):
    return subscription.status, subscription.pro_ends_at


FIRST_PAYMENT = build_payment("01-15", until="02-15")
LIFETIME_PAYMENT = build_payment("01-20", plan="lifetime")


@pytest.mark.parametrize(
    ("day", "expected_status"), [("01-14T23:59", "trialing"), ("01-15", "expired")]
)
def test_trial_without_plan_ends_pro(day, expected_status):
    assert get_access(derive_subscription_at(day)) == (expected_status, parse_day("01-15"))


@pytest.mark.parametrize(("day", "expected_status"), [("02-14", "active"), ("02-15", "expired")])
def test_payment_grants_pro_until_period_end(day, expected_status):
    assert get_access(derive_subscription_at(day, [FIRST_PAYMENT])) == (
        expected_status,
        parse_day("02-15"),
    )


@pytest.mark.parametrize(
    ("event_type", "expected_status"),
    [("payment_failed", "past_due"), ("subscription_canceled", "canceled")],
)
def test_status_event_keeps_pro_until_period_end(event_type, expected_status):
    subscription = derive_subscription_at(
        "02-02", [FIRST_PAYMENT, build_event(event_type, "02-01")]
    )

    assert get_access(subscription) == (expected_status, parse_day("02-15"))


def test_failed_renewal_stays_past_due_after_period_end():
    subscription = derive_subscription_at(
        "02-16", [FIRST_PAYMENT, build_event("payment_failed", "02-15")]
    )

    assert get_access(subscription) == ("past_due", parse_day("02-15"))


def test_expiry_event_ends_period_early():
    subscription = derive_subscription_at(
        "02-02", [FIRST_PAYMENT, build_event("subscription_expired", "02-01")]
    )

    assert get_access(subscription) == ("expired", parse_day("02-01"))


@pytest.mark.parametrize(
    "event_type", ["payment_failed", "subscription_canceled", "subscription_expired"]
)
def test_event_without_payment_keeps_trial(event_type):
    subscription = derive_subscription_at(
        "01-10", [build_event(event_type, "01-05", "annual", until="12-31")]
    )

    assert get_access(subscription) == ("trialing", parse_day("01-15"))


def test_every_event_order_gives_same_result():
    events = [
        FIRST_PAYMENT,
        build_event("payment_failed", "02-15"),
        build_payment("02-15", until="03-15"),
        build_event("subscription_canceled", "02-20"),
    ]

    results = {
        get_access(derive_subscription_at("03-01", permutation))
        for permutation in permutations(events)
    }

    assert results == {("canceled", parse_day("03-15"))}


def test_late_payment_for_earlier_period_does_not_shorten_period():
    events = [build_payment("02-15", until="03-15"), build_payment("02-16", until="02-15")]

    assert derive_subscription_at("02-20", events).pro_ends_at == parse_day("03-15")


def test_expiry_of_previous_plan_does_not_end_new_plan():
    events = [
        FIRST_PAYMENT,
        build_payment("02-01", until="05-01", plan="quarterly"),
        build_event("subscription_expired", "02-15", plan="monthly"),
    ]

    assert get_access(derive_subscription_at("03-01", events)) == ("active", parse_day("05-01"))


def test_lifetime_outlasts_expiry_of_recurring_plan():
    events = [FIRST_PAYMENT, LIFETIME_PAYMENT, build_event("subscription_expired", "02-15")]

    subscription = derive_subscription_at("12-31", events)

    assert (subscription.plan, *get_access(subscription)) == ("lifetime", "active", None)


def test_expiry_with_lifetime_plan_revokes_lifetime():
    events = [LIFETIME_PAYMENT, build_event("subscription_expired", "01-25", plan="lifetime")]

    assert get_access(derive_subscription_at("01-26", events)) == ("expired", parse_day("01-15"))


def test_credit_during_trial_starts_after_trial():
    assert derive_subscription_at("01-10", credit_days=["01-05"]).pro_ends_at == parse_day("02-15")


def test_credit_during_paid_period_starts_after_period():
    assert derive_subscription_at("02-01", [FIRST_PAYMENT], ["01-20"]).pro_ends_at == parse_day(
        "03-15"
    )


def test_credit_after_lapse_starts_when_earned():
    assert derive_subscription_at("06-10", credit_days=["06-10"]).pro_ends_at == parse_day("07-10")


def test_credit_during_credited_month_starts_after_it():
    assert derive_subscription_at("06-20", credit_days=["06-10", "06-20"]).pro_ends_at == parse_day(
        "08-10"
    )


@pytest.mark.parametrize(("month_count", "expected_day"), [(1, "02-28"), (2, "03-31")])
def test_credit_adds_calendar_months(month_count, expected_day):
    subscription = derive_subscription_at("01-31", credit_days=["01-31"] * month_count)

    assert subscription.pro_ends_at == parse_day(expected_day)


@pytest.mark.parametrize("renewal_day", ["02-14", "02-15", "02-15T06:00", "02-18"])
def test_renewal_does_not_consume_credit(renewal_day):
    events = [FIRST_PAYMENT, build_payment(renewal_day, until="03-15")]

    assert derive_subscription_at("03-01", events, ["01-20"]).pro_ends_at == parse_day("04-15")


def test_credit_starts_at_early_expiry():
    events = [FIRST_PAYMENT, build_event("subscription_expired", "02-01")]

    assert derive_subscription_at("02-02", events, ["01-20"]).pro_ends_at == parse_day("03-01")


def test_used_credit_is_not_granted_again_by_later_payment():
    subscription = derive_subscription_at(
        "06-02", [build_payment("06-01", until="07-01")], ["01-05"]
    )

    assert (subscription.credited_months, subscription.pro_ends_at) == (1, parse_day("07-01"))


def test_payment_during_credited_month_keeps_unused_days():
    # 10 of the 31 days from July 1 are used, so 21 follow the paid period.
    subscription = derive_subscription_at(
        "07-12", [build_payment("07-11", until="08-11")], ["07-01"]
    )

    assert subscription.pro_ends_at == parse_day("09-01")


@pytest.mark.parametrize("failure_day", ["02-15T00:05", "02-17"])
def test_renewal_that_fails_after_period_end_is_past_due(failure_day):
    events = [FIRST_PAYMENT, build_event("payment_failed", failure_day)]

    assert derive_subscription_at("02-18", events).status == "past_due"


def test_renewal_that_fails_during_trial_is_past_due():
    events = [build_payment("01-01", until="01-13"), build_event("payment_failed", "01-13T00:05")]

    assert derive_subscription_at("01-14", events).status == "past_due"


@pytest.mark.parametrize(
    ("event_types", "expected_plan"),
    [
        ([], "monthly"),
        (["payment_failed"], "monthly"),
        (["subscription_canceled"], None),
        (["subscription_expired"], None),
    ],
)
def test_lifetime_reports_plan_that_still_renews(event_types, expected_plan):
    events = [FIRST_PAYMENT, LIFETIME_PAYMENT]
    events += [build_event(event_type, "01-21", "monthly") for event_type in event_types]

    assert derive_subscription_at("01-22", events).renewing_plan == expected_plan


@pytest.mark.parametrize(("day", "expected_plan"), [("02-17", "monthly"), ("02-18", None)])
def test_plan_without_renewal_event_stops_renewing_after_3_days(day, expected_plan):
    assert derive_subscription_at(day, [FIRST_PAYMENT]).renewing_plan == expected_plan
