import json
import subprocess
from contextlib import suppress
from io import BytesIO

import pytest
from botocore.exceptions import BotoCoreError, ClientError

from dev.app import DevelopmentSettings
from tests.support.processes import find_free_port, require_program, run_process, wait_until
from veranda.storage.errors import StorageUnavailableError
from veranda.storage.setup import create_file_store

CREDENTIALS = {"accessKey": "veranda", "secretKey": "test-only-secret"}


def try_create_bucket(settings):
    """Return whether large writes succeed, which begins 15 s after SeaweedFS opens its port."""
    file_store = create_file_store(settings)
    with suppress(BotoCoreError, ClientError):
        file_store.client.create_bucket(Bucket=settings.s3_bucket)
    with suppress(StorageUnavailableError):
        file_store.save("probe", BytesIO(bytes(10 * 2**20)))
        return True
    return False


@pytest.fixture(scope="package")
def s3_settings(tmp_path_factory):
    """The settings of a bucket on a SeaweedFS server that checks signatures."""
    directory = tmp_path_factory.mktemp("seaweedfs")
    identity = {"name": "veranda", "credentials": [CREDENTIALS], "actions": ["Admin"]}
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    ports = {
        f"{service}.{option}": find_free_port()
        for service in ("master", "volume", "filer", "s3")
        for option in ("port", "port.grpc")
    }
    command = [
        require_program("weed"),
        *["server", "-ip=127.0.0.1", f"-dir={directory}"],
        *["-master.volumeSizeLimitMB=1024", "-volume.max=32"],
        *["-s3", "-s3.config=s3.json", "-s3.port.iceberg=0", "-master.telemetry=false"],
        *(f"-{option}={port}" for option, port in ports.items()),
    ]
    settings = DevelopmentSettings(
        s3_bucket="veranda",
        s3_endpoint_url=f"http://127.0.0.1:{ports['s3.port']}",
        s3_access_key_id=CREDENTIALS["accessKey"],
        s3_secret_access_key=CREDENTIALS["secretKey"],
    )
    with run_process(
        command, port=ports["s3.port"], cwd=directory, stderr=subprocess.DEVNULL
    ) as process:
        wait_until(lambda: try_create_bucket(settings), timeout_seconds=60)
        yield settings
        # A graceful shutdown takes more than ten seconds.
        process.kill()
