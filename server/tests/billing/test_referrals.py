import re
from datetime import datetime

import pytest
from dateutil.relativedelta import relativedelta

from tests.support.accounts import get_account, post_sign_up
from tests.support.billing import build_invoice, post_billing_event
from tests.support.identity import post_identity
from tests.support.requests import get_error, send_concurrently


def get_referral(client, user):
    return get_account(client, user).json()["referral"]


def count_credited_months(client, user):
    return get_account(client, user).json()["subscription"]["creditedMonths"]


def post_registration(client, method, referral_code):
    if method == "email":
        return post_sign_up(client, "friend@example.com", referralCode=referral_code)
    return post_identity(client, method, {"referralCode": referral_code})


@pytest.fixture
def referral_code(client, user):
    return get_referral(client, user)["code"]


@pytest.fixture
def friend(create_user, referral_code):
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


def test_summary_counts_verified_and_subscribed_friends(
    client, user, friend, referral_code, create_user, create_unverified_user
):
    create_user(referralCode=referral_code)
    create_unverified_user(referralCode=referral_code)
    post_billing_event(client, build_invoice(friend))

    assert get_referral(client, user) == {
        "code": referral_code,
        "joinedCount": 2,
        "subscribedCount": 1,
        "monthsEarned": 1,
    }


@pytest.mark.parametrize("fields", [{"plan": "monthly"}, {"plan": "lifetime", "periodEnd": None}])
def test_first_invoice_extends_pro_of_referrer_by_calendar_month(client, user, friend, fields):
    post_billing_event(client, build_invoice(friend, **fields))

    subscription = get_account(client, user).json()["subscription"]
    expected_end = datetime.fromisoformat(subscription["trialEndsAt"]) + relativedelta(months=1)
    assert datetime.fromisoformat(subscription["proEndsAt"]) == expected_end


def test_twenty_concurrent_copies_and_renewal_credit_one_month(client, user, friend):
    invoice = build_invoice(friend)

    responses = send_concurrently(lambda: post_billing_event(client, invoice), request_count=20)
    responses.append(post_billing_event(client, build_invoice(friend)))

    assert {response.status_code for response in responses} == {204}
    assert count_credited_months(client, user) == 1


def test_renewal_does_not_move_credited_month(client, friend, execute_sql):
    post_billing_event(client, build_invoice(friend))
    reward_instants = execute_sql("SELECT rewarded_at FROM referrals")

    post_billing_event(client, build_invoice(friend))

    assert execute_sql("SELECT rewarded_at FROM referrals") == reward_instants


def test_failed_payment_credits_nothing(client, user, friend):
    post_billing_event(client, build_invoice(friend, type="payment_failed")).raise_for_status()

    assert count_credited_months(client, user) == 0


def test_credit_remains_after_friend_deletes_account(client, user, friend):
    post_billing_event(client, build_invoice(friend))

    client.delete("/account", headers=friend.auth_headers).raise_for_status()

    assert count_credited_months(client, user) == 1


def test_invoice_succeeds_after_referrer_deletes_account(client, user, friend):
    client.delete("/account", headers=user.auth_headers).raise_for_status()

    assert post_billing_event(client, build_invoice(friend)).status_code == 204
