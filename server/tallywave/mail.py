import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

from pydantic import EmailStr, FilePath, SecretStr

from tallywave.settings import EnvironmentSettings

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `OSError`."""


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str
    smtp_password: SecretStr
    smtp_sender: EmailStr
    smtp_ca_file: FilePath | None = None


class SmtpMailer:
    """Sends mail only over TLS, to a server whose certificate and host name verify."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default context verifies nothing.
        self._tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(self._build_message(mail))

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "starttls":
            return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = f"Tallywave <{sender}>"
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        # Myanmar text survives relays that lack 8BITMIME.
        message.set_content(mail.body, cte="quoted-printable")
        return message
