import re
from typing import NamedTuple


class SentMail(NamedTuple):
    recipient: str
    subject: str
    body: str


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send(self, recipient, subject, body):
        self.messages.append(SentMail(recipient, subject, body))


def extract_code(body):
    return re.search(r"\b[A-Z0-9]{4}-[A-Z0-9]{4}\b", body)[0]
