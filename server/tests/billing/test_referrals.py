import re
from datetime import datetime

import pytest
from dateutil.relativedelta import relativedelta

from tests.support.accounts import get_account, post_sign_up
from tests.support.billing import build_invoice, post_billing_event
from tests.support.identity import PROVIDER_EMAIL, post_identity
from tests.support.requests import get_error, send_concurrently


def get_referral(client, user):
    return get_account(client, user).json()["referral"]


def count_credited_months(client, user):
    return get_account(client, user).json()["subscription"]["creditedMonths"]


def post_registration(client, method, referral_code):
    if method == "email":
        return post_sign_up(client, PROVIDER_EMAIL, referralCode=referral_code)
    return post_identity(client, method, {"referralCode": referral_code})


def post_referral(client, user, referral_code):
    body = {"referralCode": referral_code}
    return client.post("/account/referral", json=body, headers=user.auth_headers)


@pytest.fixture
def referral_code(client, user):
    return get_referral(client, user)["code"]


@pytest.fixture
def referred_user(create_user, referral_code):
    return create_user(referralCode=referral_code)


def test_code_has_six_unambiguous_characters(referral_code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", referral_code)


@pytest.mark.parametrize("method", ["email", "apple", "google"])
def test_code_ignores_case_and_spaces(client, user, referral_code, execute_sql, method):
    post_registration(client, method, f" {referral_code[:3].lower()} {referral_code[3:]} ")

    assert execute_sql("SELECT referrer_id::text FROM referrals") == [user.id]


@pytest.mark.parametrize("method", ["email", "apple", "google"])
def test_unknown_code_creates_no_account(client, execute_sql, method):
    assert get_error(post_registration(client, method, "NOPE")) == (400, "unknown_referral_code")
    assert execute_sql("SELECT id FROM users") == []


def test_blank_code_is_ignored(client):
    assert post_registration(client, "email", "  ").status_code == 200


def test_code_is_ignored_for_existing_account(client, user, referral_code):
    post_identity(client, "apple")

    post_registration(client, "apple", referral_code).raise_for_status()

    assert get_referral(client, user)["joinedCount"] == 0


def test_summary_counts_verified_and_subscribed_referred_users(
    client, user, referred_user, referral_code, create_user, create_unverified_user
):
    create_user(referralCode=referral_code)
    create_unverified_user(referralCode=referral_code)
    post_billing_event(client, build_invoice(referred_user))

    assert get_referral(client, user) == {
        "code": referral_code,
        "joinedCount": 2,
        "subscribedCount": 1,
        "monthsEarned": 1,
        "isReferred": False,
        "canEnterCode": True,
    }


@pytest.mark.parametrize("fields", [{"plan": "monthly"}, {"plan": "lifetime", "periodEnd": None}])
def test_first_invoice_extends_pro_of_referrer_by_calendar_month(
    client, user, referred_user, fields
):
    post_billing_event(client, build_invoice(referred_user, **fields))

    subscription = get_account(client, user).json()["subscription"]
    expected_end = datetime.fromisoformat(subscription["trialEndsAt"]) + relativedelta(months=1)
    assert datetime.fromisoformat(subscription["proEndsAt"]) == expected_end


def test_twenty_concurrent_copies_and_renewal_credit_one_month(client, user, referred_user):
    invoice = build_invoice(referred_user)

    responses = send_concurrently(lambda: post_billing_event(client, invoice), request_count=20)
    responses.append(post_billing_event(client, build_invoice(referred_user)))

    assert {response.status_code for response in responses} == {204}
    assert count_credited_months(client, user) == 1


def test_renewal_does_not_move_credited_month(client, referred_user, execute_sql):
    post_billing_event(client, build_invoice(referred_user))
    reward_instants = execute_sql("SELECT rewarded_at FROM referrals")

    post_billing_event(client, build_invoice(referred_user))

    assert execute_sql("SELECT rewarded_at FROM referrals") == reward_instants


def test_failed_payment_credits_nothing(client, user, referred_user):
    post_billing_event(
        client, build_invoice(referred_user, type="payment_failed")
    ).raise_for_status()

    assert count_credited_months(client, user) == 0


def test_credit_remains_after_referred_user_deletes_account(client, user, referred_user):
    post_billing_event(client, build_invoice(referred_user))

    client.delete("/account", headers=referred_user.auth_headers).raise_for_status()

    assert count_credited_months(client, user) == 1


def test_invoice_succeeds_after_referrer_deletes_account(client, user, referred_user):
    client.delete("/account", headers=user.auth_headers).raise_for_status()

    assert post_billing_event(client, build_invoice(referred_user)).status_code == 204


@pytest.mark.parametrize("method", ["email", "apple", "google"])
def test_restarted_sign_up_keeps_code(client, user, referral_code, execute_sql, method):
    post_registration(client, "email", referral_code)

    post_registration(client, method, None).raise_for_status()

    query = "SELECT referrer_id::text FROM referrals WHERE referred_user_id IS NOT NULL"
    assert execute_sql(query) == [user.id]


def test_restarted_provider_sign_up_keeps_code(client, user, referral_code):
    post_identity(client, "google", {"referralCode": referral_code}, email_verified=False)

    post_identity(client, "google")

    assert get_referral(client, user)["joinedCount"] == 1


def test_code_entered_before_first_payment_credits_referrer(
    client, user, referral_code, create_user
):
    subscriber = create_user()

    post_referral(client, subscriber, f" {referral_code.lower()} ")
    post_billing_event(client, build_invoice(subscriber))

    assert count_credited_months(client, user) == 1


def test_entered_code_closes_entry(client, referral_code, create_user):
    referral = post_referral(client, create_user(), referral_code).json()["referral"]

    assert (referral["isReferred"], referral["canEnterCode"]) == (True, False)


def test_first_payment_closes_entry(client, referral_code, create_user):
    subscriber = create_user()

    post_billing_event(client, build_invoice(subscriber))

    assert get_referral(client, subscriber)["canEnterCode"] is False
    assert get_error(post_referral(client, subscriber, referral_code)) == (409, "already_paid")


def test_resent_code_succeeds(client, referred_user, referral_code):
    assert post_referral(client, referred_user, referral_code).status_code == 200


def test_second_code_returns_409(client, referred_user, create_user):
    other_code = get_referral(client, create_user())["code"]

    assert get_error(post_referral(client, referred_user, other_code)) == (409, "already_referred")


def test_own_code_returns_400(client, user, referral_code):
    assert get_error(post_referral(client, user, referral_code)) == (400, "own_referral_code")


def test_eleventh_unknown_code_returns_429(client, user):
    errors = [get_error(post_referral(client, user, "NOPE")) for _ in range(11)]

    assert errors == [(400, "unknown_referral_code")] * 10 + [(429, "rate_limited")]
