import re
from subprocess import CalledProcessError

import pytest

from tests.support.compose import (
    DEPLOY_DIRECTORY,
    build_required_variables,
    load_compose_services,
)
from veranda.core.settings import Settings

SETTINGS_PAGE = (DEPLOY_DIRECTORY.parent / "docs/settings.md").read_text()
DOCUMENTED_DEFAULTS = dict(
    re.findall(r"^\| `(\w+)` +\| `?(.*?)`? *\|", SETTINGS_PAGE, re.MULTILINE)
)


def get_published_ports(services):
    return {
        name: {int(port["published"]) for port in service["ports"]}
        for name, service in services.items()
        if "ports" in service
    }


def test_only_web_and_media_ports_are_published(tmp_path):
    variables = build_required_variables() | {"COMPOSE_PROFILES": "turn"}

    services = load_compose_services(tmp_path, variables)

    assert get_published_ports(services) == {
        "caddy": {80, 443},
        "coturn": {3478},
        "janus": set(range(20000, 20100)),
    }


@pytest.mark.parametrize("name", build_required_variables())
def test_required_variable_has_no_default(tmp_path, name):
    variables = build_required_variables()
    del variables[name]

    with pytest.raises(CalledProcessError) as error:
        load_compose_services(tmp_path, variables)

    assert name in error.value.stderr


def test_public_url_has_no_port_by_default(tmp_path):
    services = load_compose_services(tmp_path, build_required_variables())

    assert services["server"]["environment"]["PUBLIC_URL"] == "https://localhost"


def test_external_proxy_replaces_caddy_with_a_loopback_port(tmp_path):
    file_names = ["compose.yaml", "compose.external-proxy.yaml"]

    services = load_compose_services(tmp_path, build_required_variables(), file_names)

    assert "caddy" not in services
    assert [port["host_ip"] for port in services["server"]["ports"]] == ["127.0.0.1"]


def test_settings_table_lists_every_variable():
    compose_names = re.findall(r"\$\{(\w+)", (DEPLOY_DIRECTORY / "compose.yaml").read_text())
    server_names = map(str.upper, Settings.model_fields)

    assert set(DOCUMENTED_DEFAULTS) == {*compose_names, *server_names}


def test_settings_table_has_the_server_defaults():
    defaults = {
        name.upper(): "required" if field.is_required() else format_default(field.default)
        for name, field in Settings.model_fields.items()
    }

    assert {name: DOCUMENTED_DEFAULTS[name] for name in defaults} == defaults


def format_default(value):
    if isinstance(value, bool):
        return str(value).lower()
    return "" if value is None else str(value)
