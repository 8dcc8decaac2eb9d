class RecordingTaskQueue:
    """Holds enqueued tasks until the test runs them."""

    def __init__(self):
        self.signatures = []

    def enqueue(self, signature, delay_seconds):
        self.signatures.append(signature)

    def run_tasks(self):
        while self.signatures:
            self.signatures.pop(0).apply(throw=True)
