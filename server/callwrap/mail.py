import logging
import smtplib
import ssl
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from email.message import EmailMessage
from email.utils import make_msgid

from anyio import CapacityLimiter, to_thread

from callwrap.clock import get_now
from callwrap.config import Settings

SMTP_TIMEOUT_SECONDS = 10
MAX_SMTP_THREADS = 4

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str = field(repr=False)
    expires_at: datetime


MailTransport = Callable[[Mail], None]


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = get_now()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.body)
    return message


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        tls_context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_smtp_mail(settings: Settings, mail: Mail) -> None:
    with connect_smtp(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(build_message(mail, settings.mail_from), to_addrs=[mail.recipient])


class Mailer:
    """Sends mail and keeps failures for retry in memory only, since a body holds a plain code."""

    def __init__(self, transport: MailTransport) -> None:
        self._transport = transport
        self._failed_mails_by_recipient: dict[str, Mail] = {}
        # Separate from the request threads, which a hanging SMTP server would otherwise occupy.
        self._thread_limiter = CapacityLimiter(MAX_SMTP_THREADS)

    async def send_mail(self, mail: Mail) -> None:
        # An earlier code must not arrive after the one that replaces it.
        self._failed_mails_by_recipient.pop(mail.recipient, None)
        if not await to_thread.run_sync(self._try_delivery, mail, limiter=self._thread_limiter):
            self._failed_mails_by_recipient[mail.recipient] = mail

    def retry_failed_mails(self) -> None:
        for recipient in list(self._failed_mails_by_recipient):
            mail = self._failed_mails_by_recipient.pop(recipient, None)
            if mail and not self._try_delivery(mail):
                self._failed_mails_by_recipient.setdefault(recipient, mail)

    def _try_delivery(self, mail: Mail) -> bool:
        """Return False if `mail` needs a retry."""
        if mail.expires_at <= get_now():
            return True
        try:
            self._transport(mail)
        except OSError as error:
            # The message of an SMTP error can quote the recipient.
            logger.warning("Mail delivery failed and will be retried: %s", type(error).__name__)
            return False
        return True
