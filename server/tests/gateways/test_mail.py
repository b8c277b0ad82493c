import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest

from clearway.gateways.mail import Mail, MailError, SmtpMailSender
from tests.support.settings import create_settings
from tests.support.smtp_server import PASSWORD, USERNAME, run_smtp_server

MAIL = Mail(recipient="pilot@example.org", subject="Équipe", body="Grüße")


@pytest.fixture(params=["tls", "starttls"])
def smtp_server(request, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    with run_smtp_server(request.param, tmp_path / "certificate.pem") as server:
        yield server


@pytest.fixture
def send_mail(smtp_server, tmp_path, clock):
    def send_mail(password=PASSWORD):
        overrides = {
            "smtp_port": smtp_server.server_address[1],
            "smtp_security": smtp_server.security,
            "smtp_username": USERNAME,
            "smtp_password": password,
        }
        settings = create_settings("postgresql:///unused", tmp_path).model_copy(update=overrides)
        return SmtpMailSender(settings, clock).send_mail(MAIL)

    return send_mail


async def test_mail_is_delivered_with_tls_and_credentials(smtp_server, send_mail):
    await send_mail()

    [message] = smtp_server.messages
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


async def test_wrong_password_raises_mail_error(send_mail):
    with pytest.raises(MailError):
        await send_mail(password="wrong")


async def test_untrusted_certificate_raises_mail_error(send_mail, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailError):
        await send_mail()


def test_delivery_does_not_use_default_executor(send_mail, smtp_server):
    closed_executor = ThreadPoolExecutor()
    closed_executor.shutdown()

    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        runner.get_loop().set_default_executor(closed_executor)
        runner.run(send_mail())

    assert len(smtp_server.messages) == 1
