import os
from dataclasses import replace

import hypothesis
import pytest
from sqlalchemy import make_url

from dev.app import DevelopmentSettings, create_adapters
from dev.database import create_database, drop_database, migrate_database
from tests.support.clients import ApiClient, UserClient
from tests.support.mail import RecordingMailer
from tests.support.tasks import RecordingTaskQueue
from veranda.app import create_app
from veranda.core.database import db
from veranda.realtime.connections import local_identities

pytest_plugins = ["tests.support.fixtures", "tests.support.resources"]

# This built-in profile generates the same examples on every run, and sets them no time limit.
hypothesis.settings.load_profile("ci")


@pytest.fixture(scope="session")
def database_url():
    """A new database on the cluster that DATABASE_URL names."""
    url = make_url(DevelopmentSettings().database_url).set(database=f"veranda_test_{os.getpid()}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    yield database_url
    drop_database(database_url)


@pytest.fixture(scope="session")
def migrated_app(database_url, tmp_path_factory):
    settings = DevelopmentSettings(
        database_url=database_url, storage_directory=tmp_path_factory.mktemp("files")
    )
    app = create_app(settings, replace(create_adapters(settings), task_queue=RecordingTaskQueue()))
    migrate_database(app)
    return app


@pytest.fixture
def app(migrated_app):
    """The app, with an empty database, no sockets, no queued tasks and unused rate limits."""
    yield migrated_app
    adapters = migrated_app.extensions["veranda.adapters"]
    adapters.rate_limiter.storage.reset()
    adapters.socket_manager.rooms.clear()
    adapters.task_queue.signatures.clear()
    local_identities.clear()
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def settings(app, monkeypatch):
    """The app's settings. Changes last for one test."""
    settings = app.extensions["veranda.settings"].model_copy()
    monkeypatch.setitem(app.extensions, "veranda.settings", settings)
    return settings


@pytest.fixture
def task_queue(app):
    return app.extensions["veranda.adapters"].task_queue


@pytest.fixture
def set_mailer(app, monkeypatch):
    """A function that replaces the mailer for one test."""

    def set_mailer(mailer):
        adapters = replace(app.extensions["veranda.adapters"], mailer=mailer)
        monkeypatch.setitem(app.extensions, "veranda.adapters", adapters)

    return set_mailer


@pytest.fixture
def sent_mail(set_mailer):
    """The messages that `send_mail` tasks have sent. Call `task_queue.run_tasks()` first."""
    mailer = RecordingMailer()
    set_mailer(mailer)
    return mailer.messages


@pytest.fixture
def run_admin_command(app):
    """A function that runs `flask admin` with its arguments and returns click's result."""
    return lambda *arguments, **options: app.test_cli_runner().invoke(
        args=["admin", *arguments], catch_exceptions=False, **options
    )


@pytest.fixture
def api_client(app):
    """A client that is not signed in."""
    return ApiClient(app)


@pytest.fixture
def create_user(app):
    return lambda username: UserClient.sign_up(app, username)
