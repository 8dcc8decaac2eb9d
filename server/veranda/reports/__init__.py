"""Reports of messages and users, and the queues in which they are reviewed."""
