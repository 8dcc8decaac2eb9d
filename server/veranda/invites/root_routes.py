"""The web page behind an invite link. It hands the server address and the code to the app."""

from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import Response, render_template

from veranda.auth.guard import allow_anonymous, get_client_address
from veranda.core.rate_limits import enforce_rate_limit
from veranda.core.urls import build_public_url
from veranda.invites.redemption import INVITE_LOOKUP_LIMIT, build_preview, find_usable_invite

APP_INVITE_URL = "veranda://invite"
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

blueprint = APIBlueprint("invite_page", __name__, enable_openapi=False, template_folder="templates")


@blueprint.get("/invite/<code>")
@allow_anonymous
def show_invite_page(code: str) -> Response:
    enforce_rate_limit(INVITE_LOOKUP_LIMIT, get_client_address())
    invite = find_usable_invite(code)
    if invite is None:
        return Response(render_template("invite.html"), 404, PAGE_HEADERS)
    server_url = build_public_url()
    page = render_template(
        "invite.html",
        preview=build_preview(invite, is_member=False),
        code=code,
        server_url=server_url,
        app_url=f"{APP_INVITE_URL}?{urlencode({'server': server_url, 'code': code})}",
    )
    return Response(page, 200, PAGE_HEADERS)
