# See docs/self-hosting.md. server/tests/integration/ runs these commands as ordinary processes.
name: veranda

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging: { driver: local }

x-veranda: &veranda
  <<: *service
  build: ../server
  env_file: .env
  environment:
    SECRET_KEY: ${SECRET_KEY:?}
    PUBLIC_URL: https://${DOMAIN:?}${HTTPS_PORT:+:${HTTPS_PORT}}${PATH_PREFIX:-}
    DATABASE_URL: ${DATABASE_URL:-postgresql://veranda:${POSTGRES_PASSWORD}@postgres/veranda}
    REDIS_URL: ${REDIS_URL:-redis://redis:6379/0}
    JANUS_URL: ${JANUS_URL:-http://janus:8088/janus}
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-1}
  volumes:
    - files:/data/files
    - ./certificates:/certificates:ro
  networks: [default, media]
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  caddy:
    <<: *service
    image: caddy:2.11
    environment:
      DOMAIN: ${DOMAIN:?}
      HTTPS_PORT: ${HTTPS_PORT:-443}
      PATH_PREFIX: ${PATH_PREFIX:-}
      TLS_MODE: ${TLS_MODE:-public}
      UPSTREAMS: ${UPSTREAMS:-server:8000}
      # Collects garbage twice as often as Go's default, for a smaller heap.
      GOGC: 50
    ports:
      - '80:80'
      - '${HTTPS_PORT:-443}:${HTTPS_PORT:-443}'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - ./certificates:/certificates:ro
      - caddy:/data

  migrate:
    <<: *veranda
    command: flask db upgrade
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  # gunicorn, with the web workers and the Celery worker.
  server:
    <<: *veranda
    # Longer than gunicorn's graceful_timeout.
    stop_grace_period: 30s
    ulimits: { nofile: 65536 }
    healthcheck:
      test: python -c "import urllib.request as r; r.urlopen('http://127.0.0.1:8000/ready')"
      start_period: 30s

  postgres:
    <<: *service
    image: postgres:15-bookworm
    # Terse errors leave out the failing row, which can hold message text.
    command:
      postgres -c shared_buffers=${POSTGRES_SHARED_BUFFERS:-32MB} -c log_error_verbosity=terse
      -c max_logical_replication_workers=0
    environment:
      POSTGRES_USER: veranda
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    shm_size: 256mb
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=veranda
      interval: 5s
      start_period: 2m

  redis:
    <<: *service
    image: redis:7.2
    # Nothing in Redis needs to survive a restart.
    command: redis-server --save '' --appendonly no

  janus:
    <<: *service
    build: janus
    environment:
      JANUS_API_ADDRESS: &janus-address ${MEDIA_NETWORK_PREFIX:-172.29.84}.2
      JANUS_API_SECRET: ${JANUS_API_SECRET:?}
      JANUS_PUBLIC_IP: ${JANUS_PUBLIC_IP:?}
      JANUS_RTP_PORT_RANGE: ${JANUS_RTP_PORT_RANGE:-20000-20099}
    ports:
      - '0.0.0.0:${JANUS_RTP_PORT_RANGE:-20000-20099}:${JANUS_RTP_PORT_RANGE:-20000-20099}/udp'
    networks:
      media: { ipv4_address: *janus-address }

  coturn:
    <<: *service
    build: coturn
    profiles: [turn]
    environment:
      JANUS_ADDRESS: *janus-address
      TURN_SECRET: ${TURN_SECRET:-}
    ports:
      - '3478:3478'
    networks: [media]

networks:
  default:
  # Janus has a fixed address, outside `ip_range`, so that coturn can refuse every other peer.
  media:
    ipam:
      config:
        - subnet: ${MEDIA_NETWORK_PREFIX:-172.29.84}.0/24
          ip_range: ${MEDIA_NETWORK_PREFIX:-172.29.84}.128/25

volumes:
  caddy:
  files:
  postgres:
