import smtplib
import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from anyio import to_thread

from tests.support.accounts import get_account, post_password_reset, post_resend, post_verify
from tests.support.streaming import WAIT_TIMEOUT_SECONDS


@pytest.fixture
def user_with_failed_mail(mailbox, create_unverified_user):
    mailbox.is_reachable = False
    user = create_unverified_user()
    mailbox.is_reachable = True
    return user


def test_retried_mail_holds_valid_code(client, context, mailbox, user_with_failed_mail):
    context.mailer.retry_failed_mails()

    code = mailbox.read_code(user_with_failed_mail.email)
    assert post_verify(client, user_with_failed_mail, code).status_code == 200


@pytest.mark.usefixtures("user_with_failed_mail")
def test_mail_is_retried_until_delivered_once(context, mailbox):
    for is_reachable in (False, True, True):
        mailbox.is_reachable = is_reachable
        context.mailer.retry_failed_mails()

    assert len(mailbox.mails) == 1


@pytest.mark.usefixtures("user_with_failed_mail")
def test_mail_is_dropped_after_its_code_expires(context, mailbox, clock):
    clock.shift(timedelta(minutes=15))

    context.mailer.retry_failed_mails()

    assert mailbox.mails == []


def test_mail_with_replaced_code_is_not_retried(client, context, mailbox, user_with_failed_mail):
    post_resend(client, user_with_failed_mail)

    context.mailer.retry_failed_mails()

    assert len(mailbox.mails) == 1


def limit_request_threads(thread_count):
    to_thread.current_default_thread_limiter().total_tokens = thread_count


def test_hanging_delivery_occupies_no_request_thread(start_worker, user, mailbox, monkeypatch):
    start_event, end_event = threading.Event(), threading.Event()

    def block_delivery(_mail):
        start_event.set()
        end_event.wait(WAIT_TIMEOUT_SECONDS)

    monkeypatch.setattr(mailbox, "deliver_mail", block_delivery)
    client = start_worker()
    client.portal.call(limit_request_threads, 1)

    with ThreadPoolExecutor() as executor:
        executor.submit(post_password_reset, client, user.email)
        assert start_event.wait(WAIT_TIMEOUT_SECONDS)
        response = executor.submit(get_account, client, user).result(WAIT_TIMEOUT_SECONDS / 2)
        end_event.set()

    assert response.status_code == 200


def test_delivery_failure_is_logged_without_recipient(
    start_worker, user, mailbox, monkeypatch, caplog
):
    def refuse_recipient(mail):
        raise smtplib.SMTPRecipientsRefused({mail.recipient: (550, b"Unknown user")})

    monkeypatch.setattr(mailbox, "deliver_mail", refuse_recipient)

    post_password_reset(start_worker(), user.email)

    assert "SMTPRecipientsRefused" in caplog.text
    assert user.email not in caplog.text
