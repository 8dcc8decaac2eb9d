FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends janus \
    && rm -rf /var/lib/apt/lists/*
COPY *.jcfg start-janus.sh /opt/veranda/
USER nobody
CMD ["/opt/veranda/start-janus.sh"]
