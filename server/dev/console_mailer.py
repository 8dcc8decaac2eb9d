class ConsoleMailer:
    """Stands in for the SMTP server by printing each message."""

    def send(self, recipient: str, subject: str, body: str) -> None:
        print(f"To: {recipient}\nSubject: {subject}\n\n{body}\n", flush=True)
