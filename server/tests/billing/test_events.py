from datetime import datetime, timedelta

import pytest

from callwrap.clock import get_now
from callwrap.schemas import format_instant
from tests.support.accounts import get_account, post_verify, renew_access_token
from tests.support.billing import build_invoice, post_billing_event
from tests.support.records import FUTURE_INSTANT, build_full_batch, build_record
from tests.support.requests import get_error
from tests.support.sync import push_edits, push_records


def get_subscription(client, user):
    return get_account(client, user).json()["subscription"]


def test_trial_lasts_30_days_from_verification(client, mailbox, unverified_user, time_machine):
    verified_at = get_now().replace(microsecond=0) + timedelta(minutes=10)
    time_machine.move_to(verified_at, tick=False)

    post_verify(client, unverified_user, mailbox.read_code(unverified_user.email))

    pro_ends_at = datetime.fromisoformat(get_subscription(client, unverified_user)["proEndsAt"])
    assert pro_ends_at == verified_at + timedelta(days=30)


def test_sync_keeps_working_after_trial(client, user, clock):
    clock.shift(timedelta(days=31))
    renew_access_token(client, user)

    assert get_subscription(client, user)["status"] == "expired"
    assert push_edits(client, user, **build_full_batch(user)).status_code == 200


def test_plans_have_prices_and_no_checkout_url_by_default(client, user):
    assert client.get("/billing/plans", headers=user.auth_headers).json() == {
        "plans": [
            {"id": "monthly", "priceCents": 499, "months": 1},
            {"id": "quarterly", "priceCents": 1299, "months": 3},
            {"id": "annual", "priceCents": 3999, "months": 12},
            {"id": "lifetime", "priceCents": 9999, "months": None},
        ],
        "checkoutUrl": None,
    }


def test_plans_include_configured_checkout_url(start_worker, user):
    client = start_worker(checkout_url="https://example.com/checkout")

    response = client.get("/billing/plans", headers=user.auth_headers)

    assert response.json()["checkoutUrl"] == "https://example.com/checkout"


def test_invoice_activates_plan_of_its_user_only(client, user, create_user):
    other_user = create_user()
    invoice = build_invoice(user)

    post_billing_event(client, invoice)

    assert get_subscription(client, user)["proEndsAt"] == invoice["periodEnd"]
    assert get_subscription(client, other_user)["plan"] is None


def test_event_with_known_id_is_ignored(client, user):
    invoice = build_invoice(user)
    post_billing_event(client, invoice)

    assert post_billing_event(client, invoice | {"plan": "lifetime"}).status_code == 204
    assert get_subscription(client, user)["plan"] == "annual"


def test_invoice_delivered_after_later_cancellation_stays_canceled(client, user):
    invoice = build_invoice(user, occurredAt=format_instant(get_now() - timedelta(hours=1)))

    post_billing_event(client, build_invoice(user, type="subscription_canceled", periodEnd=None))
    post_billing_event(client, invoice)

    subscription = get_subscription(client, user)
    assert (subscription["status"], subscription["proEndsAt"]) == ("canceled", invoice["periodEnd"])


@pytest.mark.parametrize("field", ["plan", "periodEnd"])
def test_recurring_invoice_without_field_returns_422(client, user, field):
    assert post_billing_event(client, build_invoice(user, **{field: None})).status_code == 422


def test_event_for_deleted_user_returns_404(client, user):
    client.delete("/account", headers=user.auth_headers)

    assert get_error(post_billing_event(client, build_invoice(user))) == (404, "user_not_found")


def test_access_token_cannot_post_event(client, user):
    response = post_billing_event(client, build_invoice(user), secret=user.access_token)

    assert response.status_code == 401
    assert get_subscription(client, user)["plan"] is None


def test_event_without_secret_returns_401(client, user):
    assert client.post("/billing/events", json=build_invoice(user)).status_code == 401


def test_sync_rejects_subscription_collection(client, user):
    response = push_records(client, user, subscriptions=[{"id": user.id, "plan": "lifetime"}])

    assert response.status_code == 422


def test_sync_ignores_account_fields_in_profile(client, user):
    account = get_account(client, user).json()
    profile = build_record(
        "profiles", id=user.id, plan="lifetime", trialEndsAt=FUTURE_INSTANT, email="a@example.com"
    )

    push_edits(client, user, profiles=[profile]).raise_for_status()

    assert get_account(client, user).json() == account
