import subprocess
import sys

LARGE_LIBRARIES = {"alembic", "authlib", "av", "boto3", "emoji", "PIL"}


def test_production_app_loads_no_large_library_before_its_first_use():
    environment = {
        "SECRET_KEY": "x" * 32,
        "DATABASE_URL": "postgresql:///unused",
        "PUBLIC_URL": "https://localhost",
    }
    command = [sys.executable, "-c", "import sys, veranda.wsgi; print(*sys.modules)"]

    module_names = subprocess.check_output(command, env=environment, text=True).split()

    assert LARGE_LIBRARIES.intersection(module_names) == set()
