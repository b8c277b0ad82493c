"""The server's interfaces to the outside world. An entry point passes them to `create_app`."""

from dataclasses import dataclass

from clearway.gateways.clock import Clock
from clearway.gateways.file_storage import DiskFileStorage, FileStorage
from clearway.gateways.mail import MailSender, SmtpMailSender
from clearway.gateways.push import PushSender, RelayPushSender
from clearway.settings import Settings


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    mail_sender: MailSender
    file_storage: FileStorage
    push_sender: PushSender | None


def create_gateways(settings: Settings, clock: Clock) -> Gateways:
    relay_url = settings.push_relay_url
    return Gateways(
        clock=clock,
        mail_sender=SmtpMailSender(settings, clock),
        file_storage=DiskFileStorage(settings.upload_directory),
        push_sender=RelayPushSender(str(relay_url), settings.push_ios_topic) if relay_url else None,
    )
