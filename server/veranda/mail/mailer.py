from typing import Protocol


class Mailer(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Deliver one plain-text message.

        Raises:
            OSError: The mail server is unreachable or refused the message.
        """
