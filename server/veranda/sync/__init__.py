"""Read state, and the one request that tells a device what it has missed."""
