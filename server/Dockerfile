FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY veranda veranda
RUN poetry install --only-root

FROM python:3.11-slim-bookworm
# Backups need a pg_dump that is at least as new as the database.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends postgresql-client-15 \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 1000 veranda \
    && install --directory --owner veranda /data/files
COPY --from=build /app /app
WORKDIR /app
ENV PATH=/app/.venv/bin:$PATH FLASK_APP=veranda.manage STORAGE_DIRECTORY=/data/files
# Writes the bytecode cache, which the unprivileged user cannot.
RUN python -m compileall -q -o 0 -o 2 veranda .venv/lib \
    && python -c 'import veranda.app' \
    && python -OO -c 'import veranda.app'
USER veranda
# -OO leaves out docstrings, which take 9 MiB. The `flask` command needs them for its help.
CMD ["python", "-OO", "-m", "gunicorn", "--bind=0.0.0.0:8000"]
