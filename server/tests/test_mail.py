import email
import smtplib
import socketserver
import threading
from datetime import timedelta

import pytest

from callwrap.clock import get_now
from callwrap.mail import Mail, send_smtp_mail
from tests.support.accounts import post_resend, post_verify

MAIL = Mail("actor@example.com", "Subject", "Your code is 123456.", get_now())


class FakeSmtpHandler(socketserver.StreamRequestHandler):
    """Accepts every command and offers no extension, so no STARTTLS."""

    def handle(self):
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            command = line.strip().upper()
            if command == b"DATA":
                self.wfile.write(b"354 Continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(email.message_from_bytes(content))
            self.wfile.write(b"221 Bye\r\n" if command == b"QUIT" else b"250 OK\r\n")


@pytest.fixture
def smtp_server(settings):
    with socketserver.TCPServer(("127.0.0.1", 0), FakeSmtpHandler) as server:
        server.messages = []
        settings.smtp_host, settings.smtp_port = server.server_address
        threading.Thread(target=server.handle_request, daemon=True).start()
        yield server


@pytest.fixture
def user_with_failed_mail(mailbox, create_unverified_user):
    mailbox.is_reachable = False
    user = create_unverified_user()
    mailbox.is_reachable = True
    return user


def test_send_smtp_mail_delivers_message(settings, smtp_server):
    settings.smtp_security = "none"

    send_smtp_mail(settings, MAIL)

    [message] = smtp_server.messages
    assert (message["To"], message.get_payload().strip()) == (MAIL.recipient, MAIL.body)


@pytest.mark.usefixtures("smtp_server")
def test_send_smtp_mail_refuses_server_without_starttls_by_default(settings):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_smtp_mail(settings, MAIL)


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
