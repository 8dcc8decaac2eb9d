FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends coturn \
    && rm -rf /var/lib/apt/lists/*
COPY turnserver.conf start-coturn.sh /opt/veranda/
USER nobody
CMD ["/opt/veranda/start-coturn.sh"]
