"""Reads deploy/compose.yaml through `docker-compose config`, which needs no Docker engine."""

import json
import os
import secrets
import subprocess
from pathlib import Path

from tests.support.processes import require_program

SERVER_DIRECTORY = Path(__file__).parents[2]
DEPLOY_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"


def build_required_variables():
    """Return values for the variables that .env.example leaves empty."""
    return {
        "DOMAIN": "localhost",
        "JANUS_PUBLIC_IP": "127.0.0.1",
        "SECRET_KEY": secrets.token_hex(32),
        "POSTGRES_PASSWORD": secrets.token_hex(32),
        "JANUS_API_SECRET": secrets.token_hex(32),
    }


def load_compose_services(directory, variables, file_names=("compose.yaml",)):
    """Write .env.example and `variables` to `directory`/.env, and return the resolved services."""
    lines = "".join(f"{name}={value}\n" for name, value in variables.items())
    (directory / ".env").write_text((DEPLOY_DIRECTORY / ".env.example").read_text() + lines)
    command = [require_program("docker-compose"), f"--project-directory={directory}"]
    command += [f"--file={DEPLOY_DIRECTORY / name}" for name in file_names]
    result = subprocess.run(
        [*command, "config", "--format=json"],
        # Variables of this process, such as DATABASE_URL, would override those in .env.
        env={"PATH": os.environ["PATH"]},
        capture_output=True,
        text=True,
        check=True,
    )
    return json.loads(result.stdout)["services"]
