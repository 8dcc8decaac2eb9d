import json
from pathlib import Path
from wsgiref.types import WSGIEnvironment

import click
import gevent
from gevent.pywsgi import WSGIHandler, WSGIServer
from sqlalchemy.exc import OperationalError

from dev.app import create_app, load_settings
from dev.database import create_database, drop_database, migrate_database
from dev.seed import seed_database
from dev.task_worker import start_schedule
from veranda.core.database import parse_database_url
from veranda.openapi import build_document
from veranda.realtime.setup import run_heartbeat
from veranda.realtime.websocket import SOCKET_ENVIRON_KEY

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

cli = click.Group()


class SocketExposingHandler(WSGIHandler):
    """Passes the client's TCP socket to the app, as gunicorn does."""

    def get_environ(self) -> WSGIEnvironment:
        return super().get_environ() | {SOCKET_ENVIRON_KEY: self.socket}


@cli.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare_database(*, reset: bool) -> None:
    """Create and migrate the database at DATABASE_URL, and seed it if it has no users."""
    database_url = load_settings().database_url
    try:
        if reset:
            drop_database(database_url)
        create_database(database_url)
    except OperationalError as error:
        address = parse_database_url(database_url).set(drivername="postgresql")
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        raise click.ClickException(
            f"Cannot reach PostgreSQL at {address} ({reason}). Start it, or set DATABASE_URL."
        ) from None
    app = create_app()
    migrate_database(app)
    with app.app_context():
        seed_database()


@cli.command()
@click.option("--host", default="127.0.0.1")
@click.option("--port", default=8000)
@click.option(
    "--schedule/--no-schedule",
    default=True,
    help="Run the periodic tasks. Their events reach only the sockets of this process.",
)
def run_server(host: str, port: int, *, schedule: bool) -> None:
    """Serve the API and sockets, and run tasks in the same process."""
    app = create_app()
    gevent.spawn(run_heartbeat, app)
    if schedule:
        start_schedule(app.extensions["celery"])
    WSGIServer((host, port), app, log=None, handler_class=SocketExposingHandler).serve_forever()


@cli.command()
def export_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(json.dumps(build_document(create_app()), indent=2) + "\n")
