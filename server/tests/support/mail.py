import re

from clearway.gateways.mail import MailError


class RecordingMailSender:
    def __init__(self):
        self.mails = []
        self.is_available = True

    async def send_mail(self, mail):
        if not self.is_available:
            raise MailError
        self.mails.append(mail)

    def get_latest_code(self):
        return re.search(r"\d{6}", self.mails[-1].body)[0]
