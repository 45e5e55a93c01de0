import base64
import email
import smtplib
import socketserver
import ssl
from contextlib import ExitStack, suppress

import pytest
from pydantic import SecretStr

from callwrap.clock import get_now
from callwrap.mail import Mail, send_smtp_mail
from tests.support.keys import write_loopback_certificate, write_private_key
from tests.support.servers import serve_in_thread

MAIL = Mail("actor@example.com", "Subject", "Your code is 123456.", get_now())
USERNAME = "callwrap"
PASSWORD = "smtp password"


class FakeSmtpHandler(socketserver.BaseRequestHandler):
    """A submission server: it offers a login only over TLS, and takes mail only after a login."""

    is_encrypted = False
    is_authenticated = False

    def handle(self):
        with suppress(OSError), ExitStack() as self.exit_stack:
            self.reader = self.exit_stack.enter_context(self.request.makefile("rb"))
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 Ready")
            while line := self.reader.readline():
                command, *arguments = line.decode().split()
                self.run_command(command.upper(), arguments)

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())

    def start_tls(self):
        tls_socket = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.request = self.exit_stack.enter_context(tls_socket)
        self.reader = self.exit_stack.enter_context(tls_socket.makefile("rb"))
        self.is_encrypted = True

    def run_command(self, command, arguments):
        if command == "EHLO" and self.is_encrypted:
            self.send_reply("250-Hello\r\n250 AUTH PLAIN")
        elif command == "EHLO" and self.server.security == "starttls":
            self.send_reply("250-Hello\r\n250 STARTTLS")
        elif command == "STARTTLS":
            self.send_reply("220 Ready")
            self.start_tls()
        elif command == "AUTH":
            credentials = base64.b64decode(arguments[1]).decode()
            self.is_authenticated = credentials == f"\0{USERNAME}\0{PASSWORD}"
            self.send_reply("235 OK" if self.is_authenticated else "535 Invalid credentials")
        elif command == "MAIL" and self.server.security != "none" and not self.is_authenticated:
            self.send_reply("530 Authentication required")
        elif command == "DATA":
            self.send_reply("354 Continue")
            content = b"".join(iter(self.reader.readline, b".\r\n"))
            self.server.messages.append(email.message_from_bytes(content))
            self.send_reply("250 OK")
        else:
            self.send_reply("221 Bye" if command == "QUIT" else "250 OK")


@pytest.fixture(autouse=True)
def smtp_server(settings, tmp_path, monkeypatch):
    key_path, certificate_path = tmp_path / "key.pem", tmp_path / "certificate.pem"
    write_loopback_certificate(certificate_path, write_private_key(key_path))
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with serve_in_thread(socketserver.TCPServer(("127.0.0.1", 0), FakeSmtpHandler)) as server:
        server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        server.tls_context.load_cert_chain(certificate_path, key_path)
        server.security = "starttls"
        server.messages = []
        settings.smtp_host, settings.smtp_port = server.server_address
        settings.smtp_username, settings.smtp_password = USERNAME, SecretStr(PASSWORD)
        yield server


@pytest.mark.parametrize(
    ("security", "username"), [("starttls", USERNAME), ("tls", USERNAME), ("none", None)]
)
def test_mail_is_delivered(settings, smtp_server, security, username):
    settings.smtp_security = smtp_server.security = security
    settings.smtp_username = username

    send_smtp_mail(settings, MAIL)

    [message] = smtp_server.messages
    assert (message["To"], message.get_payload().strip()) == (MAIL.recipient, MAIL.body)


def test_wrong_password_raises(settings):
    settings.smtp_password = SecretStr("wrong")

    with pytest.raises(smtplib.SMTPAuthenticationError):
        send_smtp_mail(settings, MAIL)


def test_untrusted_certificate_is_rejected(settings, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_smtp_mail(settings, MAIL)


def test_server_without_starttls_is_rejected_by_default(settings, smtp_server):
    smtp_server.security = "none"

    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_smtp_mail(settings, MAIL)
