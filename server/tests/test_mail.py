"""Runs the SMTP mailer against a real SMTP server on loopback."""

import email
import email.policy
import smtplib
import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tallywave.mail import Mail, SmtpMailer, SmtpSettings
from tests.password_reset.requests import confirm_reset, extract_code, request_reset

HOST = "127.0.0.1"
MAIL = Mail("owner@shop.example", "စကားဝှက် ပြန်သတ်မှတ်ရန် ကုဒ်", "ဤကုဒ်ကို ရိုက်ထည့်ပါ။")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"tallywave", b"smtp-password"), handled=False)


def find_free_port():
    with socket.create_server((HOST, 0)) as server_socket:
        return server_socket.getsockname()[1]


def create_server_context(authority, host_name=HOST):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host_name).configure_cert(context)
    return context


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def create_mailer(authority, handler):
    """Starts a server with the given options, and returns a mailer that trusts `authority`."""

    def create_mailer(security="starttls", **server_options):
        port = find_free_port()
        server = Controller(
            handler, HOST, port, authenticator=authenticate_client, **server_options
        )
        server.start()
        stack.callback(server.stop)
        settings = SmtpSettings(
            smtp_host=HOST,
            smtp_port=port,
            smtp_security=security,
            smtp_username="tallywave",
            smtp_password="smtp-password",
            smtp_sender="no-reply@tallywave.example",
            smtp_ca_file=stack.enter_context(authority.cert_pem.tempfile()),
        )
        return SmtpMailer(settings)

    with ExitStack() as stack:
        yield create_mailer


def test_myanmar_mail_arrives_intact_over_starttls(create_mailer, authority, handler):
    create_mailer(tls_context=create_server_context(authority)).send_mail(MAIL)

    [message] = handler.messages
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


def test_mail_arrives_over_implicit_tls(create_mailer, authority, handler):
    # aiosmtpd recognizes only STARTTLS as TLS when it decides whether to offer AUTH.
    mailer = create_mailer(
        "tls", ssl_context=create_server_context(authority), auth_require_tls=False
    )

    mailer.send_mail(MAIL)

    assert len(handler.messages) == 1


def test_mailer_refuses_a_certificate_of_an_unknown_authority(create_mailer):
    mailer = create_mailer(tls_context=create_server_context(trustme.CA()))

    with pytest.raises(ssl.SSLCertVerificationError):
        mailer.send_mail(MAIL)


def test_mailer_refuses_a_certificate_of_another_host(create_mailer, authority):
    mailer = create_mailer(tls_context=create_server_context(authority, "other.example"))

    with pytest.raises(ssl.SSLCertVerificationError):
        mailer.send_mail(MAIL)


def test_mailer_refuses_a_server_without_tls(create_mailer):
    mailer = create_mailer(auth_require_tls=False)

    with pytest.raises(smtplib.SMTPNotSupportedError, match="STARTTLS"):
        mailer.send_mail(MAIL)


def test_code_sent_by_smtp_resets_the_password(
    app, client, account, create_mailer, authority, handler
):
    app.state.mailer = create_mailer(tls_context=create_server_context(authority))
    request_id = request_reset(client, account.email, "my").json()["requestId"]

    code = extract_code(handler.messages[0].get_content())

    assert confirm_reset(client, {"requestId": request_id, "code": code}).status_code == 200


def test_failed_delivery_is_logged_by_account_id(app, client, account, create_mailer, caplog):
    app.state.mailer = create_mailer()

    request_reset(client, account.email)

    assert f"Reset mail for account {account.account_id} failed" in caplog.text
