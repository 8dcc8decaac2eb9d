from importlib.metadata import version

from apiflask import APIBlueprint

from veranda.auth.guard import allow_anonymous
from veranda.core.adapters import get_adapters
from veranda.core.settings import get_settings
from veranda.server_info.schemas import ServerInfo

SERVER_VERSION = version("veranda")
MINIMUM_APP_VERSION = "0.1.0"

blueprint = APIBlueprint("server_info", __name__)


@blueprint.get("/.well-known")
@allow_anonymous
@blueprint.output(ServerInfo)
def get_server_info() -> ServerInfo:
    settings = get_settings()
    return ServerInfo(
        software="veranda",
        name=settings.server_name,
        version=SERVER_VERSION,
        minimum_app_version=MINIMUM_APP_VERSION,
        auth_mode=settings.auth_mode,
        hosted_login_name=settings.oidc_provider_name,
        registration_mode=settings.registration_mode,
        is_mail_enabled=get_adapters().mailer is not None,
    )
