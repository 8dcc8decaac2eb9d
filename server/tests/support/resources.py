import pytest
from PIL import Image

from dev.seed.pictures import save_picture
from tests.support.attachments import send_file, upload_file
from tests.support.clients import get_json
from tests.support.factories import request_friendship
from tests.support.groups import create_group
from tests.support.images import encode_image
from tests.support.invites import create_invite
from tests.support.reports import list_reports, report_message
from veranda.calls.lifecycle import PARTICIPANT_LIFETIME
from veranda.calls.models import CallKind, CallParticipant
from veranda.calls.service import create_call
from veranda.core.clock import get_utc_now
from veranda.core.database import commit_transaction
from veranda.scopes.access import get_scope_access


@pytest.fixture
def resource_ids(app, community, alice, bob, create_user):
    """The ids of existing resources, none of which belongs to bob or carol."""
    dave, erin = create_user("dave"), create_user("erin")
    role_id = community.create_role()
    community.add_member(dave, role_id)
    message = send_file(dave, community.general_id, encode_image(), "photo.jpg")
    report_message(alice, message)
    invite = create_invite(community)
    device_id = get_json(alice.get("/account/devices"))["items"][0]["id"]
    call_id, participant_id = insert_call(alice, device_id, community.voice_id)
    everyone_path = f"{community.path}/roles/{community.everyone_role_id}"
    get_json(alice.patch(everyone_path, {"permissions": ["view_channel"]}))
    return {
        "attachment_id": message["attachments"][0]["id"],
        "call_id": call_id,
        "channel_id": community.general_id,
        "community_id": community.id,
        "device_id": device_id,
        "friendship_id": request_friendship(erin, alice)["id"],
        "group_id": create_group(alice, [bob, dave]),
        "invite_code": invite["code"],
        "invite_id": invite["id"],
        "message_id": message["id"],
        "participant_id": participant_id,
        "picture_token": insert_picture(app),
        "report_id": list_reports(alice, community)[0]["id"],
        "role_id": role_id,
        "stranger_id": erin.id,
        "upload_id": upload_file(alice, community.general_id)["id"],
        "user_id": dave.id,
        "voice_id": community.voice_id,
    }


def insert_picture(app):
    with app.app_context():
        return save_picture(Image.new("RGB", (1, 1)))


def insert_call(user, device_id, channel_id):
    """Return the call id and participant id. Inserting the rows directly needs no Janus."""
    with user.app.app_context():
        call = create_call(get_scope_access(user.id, channel_id), CallKind.VOICE)
        participant = CallParticipant(
            user_id=user.id,
            auth_session_id=device_id,
            expires_at=get_utc_now() + PARTICIPANT_LIFETIME,
            allowed_sources=[],
            relay_session_id=1,
        )
        call.participants.append(participant)
        commit_transaction()
        return call.id, participant.id
