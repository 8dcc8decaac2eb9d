"""Runs the services of deploy/compose.yaml as ordinary processes on loopback.

Commands and environment variables come from the compose file. Only addresses and paths differ.
"""

import os
import shutil
import signal
import subprocess
import sys
from contextlib import suppress

import psycopg
import requests

from tests.support.compose import (
    DEPLOY_DIRECTORY,
    SERVER_DIRECTORY,
    build_required_variables,
    load_compose_services,
)
from tests.support.processes import find_free_port, require_program, wait_until
from tests.support.service import TIMEOUT_SECONDS, GunicornService, Service

# The command of server/Dockerfile.
GUNICORN_COMMAND = [sys.executable, "-OO", "-m", "gunicorn"]


class Stack:
    def __init__(self, directory, *, server_count=1, **variables):
        """`variables` are added to .env. Every user must be able to enter `directory`."""
        self.directory = directory
        self.storage_directory = directory / "files"
        self.root_certificate_path = str(directory / "caddy/pki/authorities/local/root.crt")
        # Caddy's internal authority contacts no ACME server.
        variables |= {"TLS_MODE": "internal", "HTTPS_PORT": find_free_port()}
        self.definitions = load_compose_services(directory, build_required_variables() | variables)
        self.postgres = self.create_postgres()
        self.redis = self.create_redis()
        self.janus = self.create_janus()
        self.environment = self.build_server_environment()
        self.public_url = self.environment["PUBLIC_URL"]
        self.servers = [self.create_server(index) for index in range(server_count)]
        self.server_urls = [f"http://127.0.0.1:{server.port}" for server in self.servers]
        self.caddy = self.create_caddy()
        self.services = [self.postgres, self.redis, self.janus, *self.servers, self.caddy]

    def create_postgres(self):
        bin_directory = subprocess.check_output([require_program("pg_config"), "--bindir"])
        data_directory = self.directory / "postgres"
        data_directory.mkdir()
        options = {"env": {"PATH": bin_directory.strip(), "PGDATA": data_directory}, "cwd": "/"}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            options["user"] = "nobody"
            shutil.chown(data_directory, "nobody")
        initdb = ["initdb", "--username=veranda", "--auth=trust", "--locale=C.UTF-8", "--no-sync"]
        subprocess.check_output(initdb, **options)
        port = find_free_port()
        command = [*self.definitions["postgres"]["command"], "-h", "127.0.0.1", "-p", port]
        return Service(
            [*command, "--unix_socket_directories="],
            self.directory / "postgres.log",
            port=port,
            stop_signal=signal.SIGINT,
            **options,
        )

    def create_redis(self):
        require_program("redis-server")
        port = find_free_port()
        command = [*self.definitions["redis"]["command"], "--bind", "127.0.0.1", "--port", port]
        return Service(command, self.directory / "redis.log", port=port, cwd=self.directory)

    def create_janus(self):
        require_program("janus")
        port = find_free_port()
        environment = self.build_environment(
            "janus", JANUS_API_ADDRESS="127.0.0.1", JANUS_API_PORT=port, TMPDIR=self.directory
        )
        command = [DEPLOY_DIRECTORY / "janus/start-janus.sh"]
        return Service(command, self.directory / "janus.log", port=port, env=environment)

    def create_server(self, index):
        port = find_free_port()
        return GunicornService(
            [*GUNICORN_COMMAND, f"--bind=127.0.0.1:{port}"],
            self.directory / f"server-{index}.log",
            port=port,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
        )

    def create_caddy(self):
        environment = self.build_environment(
            "caddy",
            BIND_ADDRESS="127.0.0.1",
            HTTP_PORT=find_free_port(),
            UPSTREAMS=" ".join(self.server_urls),
            XDG_CONFIG_HOME=self.directory,
            XDG_DATA_HOME=self.directory,
        )
        command = [require_program("caddy"), "run", "--config", DEPLOY_DIRECTORY / "Caddyfile"]
        port = int(environment["HTTPS_PORT"])
        return Service(command, self.directory / "caddy.log", port=port, env=environment)

    def build_server_environment(self):
        return self.build_environment(
            "server",
            DATABASE_URL=f"postgresql://veranda@127.0.0.1:{self.postgres.port}/postgres",
            REDIS_URL=f"redis://127.0.0.1:{self.redis.port}/0",
            JANUS_URL=f"http://127.0.0.1:{self.janus.port}/janus",
            REQUESTS_CA_BUNDLE=self.root_certificate_path,
            # As in the image, which also has a bytecode cache.
            FLASK_APP="veranda.manage",
            STORAGE_DIRECTORY=self.storage_directory,
            PYTHONDONTWRITEBYTECODE="",
        )

    def build_environment(self, service_name, **overrides):
        variables = os.environ | self.definitions[service_name]["environment"] | overrides
        return {name: str(value) for name, value in variables.items()}

    def start(self):
        self.postgres.start()
        wait_until(self.is_database_ready, TIMEOUT_SECONDS)
        result = self.run_command(*self.definitions["migrate"]["command"])
        assert result.returncode == 0, result.stderr
        # Writes the bytecode cache for -OO, as building the image does.
        check_command = [*GUNICORN_COMMAND, "--check-config"]
        subprocess.check_call(check_command, cwd=SERVER_DIRECTORY, env=self.environment)
        self.start_stopped_services()

    def start_stopped_services(self):
        for service in self.services:
            service.start()
        urls = [*self.server_urls, self.public_url]
        wait_until(lambda: all(map(self.is_server_ready, urls)), TIMEOUT_SECONDS)

    def close(self):
        # Only a clean shutdown ends PostgreSQL's child processes and frees its shared memory.
        if self.postgres.is_running():
            self.postgres.stop()
        for service in self.services:
            service.kill()

    def read_server_logs(self):
        return "".join(server.read_log() for server in self.servers)

    def is_database_ready(self):
        with suppress(psycopg.OperationalError):
            return bool(self.query("SELECT 1"))
        return False

    def is_server_ready(self, url):
        with suppress(OSError):
            return requests.get(f"{url}/ready", verify=self.root_certificate_path, timeout=5).ok
        return False

    def connect_to_database(self, **options):
        return psycopg.connect(self.environment["DATABASE_URL"], **options)

    def query(self, statement, *parameters):
        with self.connect_to_database() as connection:
            return connection.execute(statement, parameters).fetchall()

    def run_command(self, *command, stdin=b"", **variables):
        """Like `docker compose run server COMMAND`."""
        return subprocess.run(
            [sys.executable, "-m", *command],
            input=stdin,
            capture_output=True,
            cwd=SERVER_DIRECTORY,
            env=self.environment | variables,
        )
