from tests.support.communities import CommunityFactory
from tests.support.invites import create_invite


def test_invite_url_keeps_port_and_path_prefix(community, settings):
    settings.public_url = "https://example.org:8443/chat/"

    invite = create_invite(community)

    assert invite["url"] == f"https://example.org:8443/chat/invite/{invite['code']}"


def test_page_links_to_app_with_server_address_and_code(app, community, settings):
    settings.public_url = "https://example.org/chat"
    code = create_invite(community)["code"]

    page = app.test_client().get(f"/invite/{code}").text

    assert f"veranda://invite?server=https%3A%2F%2Fexample.org%2Fchat&amp;code={code}" in page


def test_page_escapes_community_name(app, alice):
    code = create_invite(CommunityFactory(alice, "<b>Club</b>"))["code"]

    page = app.test_client().get(f"/invite/{code}").text

    assert "&lt;b&gt;Club&lt;/b&gt;" in page
    assert "<b>" not in page


def test_page_explains_invalid_invite(app):
    response = app.test_client().get("/invite/unknown2")

    assert response.status_code == 404
    assert "Invite is invalid or expired" in response.text
