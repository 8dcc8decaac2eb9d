# Replaces Caddy with a reverse proxy that already runs on this machine.
services:
  caddy:
    profiles: [disabled]
  server:
    ports:
      - '127.0.0.1:8000:8000'
