from apiflask import APIBlueprint
from flask.blueprints import BlueprintSetupState
from werkzeug import Response

from veranda.auth.guard import allow_anonymous, get_client_address
from veranda.hosted_login import browser_flow
from veranda.hosted_login.schemas import HostedLoginStartQuery

blueprint = APIBlueprint("hosted_login_browser", __name__, enable_openapi=False)


@blueprint.record_once
def configure_session_cookie(state: BlueprintSetupState) -> None:
    """Hosted login is the only use of a cookie on this server."""
    public_url: str = state.app.extensions["veranda.settings"].public_url
    state.app.config.update(
        SESSION_COOKIE_NAME="veranda_hosted_login",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=public_url.startswith("https:"),
    )


@blueprint.get("/hosted-login/start")
@allow_anonymous
@blueprint.input(HostedLoginStartQuery, location="query", arg_name="query")
def start_hosted_login(query: HostedLoginStartQuery) -> Response:
    return browser_flow.start_hosted_login(query.code_challenge, get_client_address())


@blueprint.get(browser_flow.CALLBACK_PATH)
@allow_anonymous
def finish_hosted_login() -> Response:
    return browser_flow.finish_hosted_login(get_client_address())
