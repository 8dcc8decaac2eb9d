"""Socket.IO: connections, and typed events in both directions."""
