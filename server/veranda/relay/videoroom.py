"""Requests to the VideoRoom plugin. Of a client's data, only SDP text and mids reach Janus."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass

from veranda.relay import janus
from veranda.relay.errors import RelayRefusedError
from veranda.relay.janus import Handle, JsonObject, PluginReply, send_plugin_request

NO_SUCH_ROOM = 426
ROOM_EXISTS = 427
NO_SUCH_FEED = 428


@dataclass(frozen=True, order=True)
class PublishedStream:
    feed_id: str
    mid: str


@dataclass(frozen=True)
class SubscriberOffer:
    sdp: str
    # Keyed by the mid in `sdp`. Janus reuses the mids of streams that have ended.
    streams_by_mid: dict[str, PublishedStream]


def ensure_room(handle: Handle, room_id: str, max_publishers: int) -> None:
    body = {
        "request": "create",
        "room": room_id,
        "publishers": max_publishers,
        "audiocodec": "opus",
        "videocodec": "vp8",
        "opus_fec": True,
    }
    send_plugin_request(handle, body, ignored_error_codes=[ROOM_EXISTS])


def destroy_room(room_id: str) -> None:
    session_id = janus.create_session()
    body = {"request": "destroy", "room": room_id}
    send_plugin_request(janus.attach_handle(session_id), body, ignored_error_codes=[NO_SUCH_ROOM])
    janus.destroy_session(session_id)


def join_as_publisher(handle: Handle, room_id: str, feed_id: str) -> None:
    body = {"request": "join", "ptype": "publisher", "room": room_id, "id": feed_id}
    send_plugin_request(handle, body)


def answer_publisher_offer(handle: Handle, sdp: str) -> str:
    # `rid_order` says that the offer lists its simulcast layers from low to high.
    jsep = {"type": "offer", "sdp": sdp, "rid_order": "lmh"}
    return get_sdp(send_plugin_request(handle, {"request": "configure"}, jsep=jsep))


def set_stream_muted(
    handle: Handle, room_id: str, stream: PublishedStream, *, is_muted: bool
) -> None:
    """Drop or forward the packets of `stream`, whatever its publisher sends."""
    body = {
        "request": "moderate",
        "room": room_id,
        "id": stream.feed_id,
        "mid": stream.mid,
        "mute": is_muted,
    }
    # A publisher whose peer connection has closed has no streams.
    send_plugin_request(handle, body, ignored_error_codes=[NO_SUCH_FEED])


def list_connected_feed_ids(handle: Handle, room_id: str) -> set[str]:
    reply = send_plugin_request(handle, {"request": "listparticipants", "room": room_id})
    return {item["id"] for item in reply.data["participants"] if item["publisher"]}


def join_as_subscriber(
    handle: Handle, room_id: str, streams: Collection[PublishedStream]
) -> SubscriberOffer:
    body = {
        "request": "join",
        "ptype": "subscriber",
        "room": room_id,
        "streams": serialize_streams(streams),
        # Janus then offers only in reply to a request, so nothing has to listen for its events.
        "autoupdate": False,
    }
    return parse_subscriber_offer(send_plugin_request(handle, body))


def add_subscriptions(handle: Handle, streams: Collection[PublishedStream]) -> SubscriberOffer:
    body = {"request": "subscribe", "streams": serialize_streams(streams)}
    return parse_subscriber_offer(send_plugin_request(handle, body))


def restart_subscriber_ice(handle: Handle) -> str:
    """Return a new offer with the same streams."""
    return get_sdp(send_plugin_request(handle, {"request": "configure", "restart": True}))


def accept_subscriber_answer(handle: Handle, sdp: str) -> None:
    send_plugin_request(handle, {"request": "start"}, jsep={"type": "answer", "sdp": sdp})


def select_substreams(handle: Handle, substreams_by_mid: Mapping[str, int | None]) -> None:
    """Choose each video's simulcast layer, from 0 (lowest) to 2. None pauses the video."""
    streams = [
        {"mid": mid, "send": substream is not None, "substream": substream or 0}
        for mid, substream in substreams_by_mid.items()
    ]
    send_plugin_request(handle, {"request": "configure", "streams": streams})


def serialize_streams(streams: Collection[PublishedStream]) -> list[JsonObject]:
    return [{"feed": stream.feed_id, "mid": stream.mid} for stream in sorted(streams)]


def get_sdp(reply: PluginReply) -> str:
    if reply.sdp is None:
        raise RelayRefusedError("relay sent no SDP; a previous offer may be unanswered")
    return reply.sdp


def parse_subscriber_offer(reply: PluginReply) -> SubscriberOffer:
    streams_by_mid = {
        item["mid"]: PublishedStream(item["feed_id"], item["feed_mid"])
        for item in reply.data["streams"]
        if "feed_id" in item
    }
    return SubscriberOffer(get_sdp(reply), streams_by_mid)
