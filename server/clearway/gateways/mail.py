import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import make_msgid
from typing import Protocol

from clearway.errors import DomainError, ErrorCode
from clearway.gateways.clock import Clock
from clearway.logs import logger
from clearway.logs.exceptions import describe_exception
from clearway.settings import Settings

# Below the app's 10 s request timeout, so that the app receives the error.
SMTP_TIMEOUT_S = 8
MAX_SMTP_CONNECTION_COUNT = 32


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailError(DomainError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.MAIL_UNAVAILABLE, "SMTP server did not accept the message")


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Return once the mail server has accepted `mail`, or raise `MailError`."""


class SmtpMailSender:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock
        # A stalled SMTP server must not occupy the default executor, which checks depend on.
        self._executor = ThreadPoolExecutor(MAX_SMTP_CONNECTION_COUNT, thread_name_prefix="smtp")

    async def send_mail(self, mail: Mail) -> None:
        loop = asyncio.get_running_loop()
        try:
            await loop.run_in_executor(self._executor, self._deliver_mail, mail)
        except OSError as error:  # The base class of SMTPException and SSLError.
            logger.error("mail_delivery_failed", reason=describe_exception(error))
            raise MailError from error

    def _deliver_mail(self, mail: Mail) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password)
            connection.send_message(self._create_message(mail), to_addrs=[mail.recipient])

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            # smtplib's own default context does not verify certificates.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_S, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_S)

    def _create_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = self._clock.now()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        return message
