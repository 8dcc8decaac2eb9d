"""A category is a name that channels share. Positions keep each category's channels together."""

from collections.abc import Iterable, Sequence
from itertools import chain

from sqlalchemy import ColumnElement, func, select, update

from veranda.channels.models import Channel
from veranda.core.database import db


def list_channels(community_id: str, *conditions: ColumnElement[bool]) -> Sequence[Channel]:
    """Return the channels that match `conditions` in display order, whoever may view them."""
    statement = select(Channel).where(Channel.community_id == community_id, *conditions)
    return db.session.scalars(statement.order_by(Channel.position)).unique().all()


def renumber_channels(channels: Iterable[Channel]) -> None:
    """Put uncategorized channels first, then each category in order of first appearance."""
    channels_by_category: dict[str | None, list[Channel]] = {None: []}
    for channel in channels:
        channels_by_category.setdefault(channel.category, []).append(channel)
    for position, channel in enumerate(chain.from_iterable(channels_by_category.values())):
        channel.position = position


def reserve_position(community_id: str, category: str | None) -> int:
    """Return a free position at the end of `category`, without loading the channels."""
    end = func.max(Channel.position) + 1
    category_end = func.max(Channel.position).filter(Channel.category == category) + 1
    position = db.session.execute(
        select(func.coalesce(category_end, 0 if category is None else end, 0)).where(
            Channel.community_id == community_id
        )
    ).scalar_one()
    db.session.execute(
        update(Channel)
        .where(Channel.community_id == community_id, Channel.position >= position)
        .values(position=Channel.position + 1)
    )
    return position


def move_to_category(channel: Channel, category: str | None) -> None:
    """Make `channel` the last one in `category`."""
    other_channels = [
        other for other in list_channels(channel.community_id) if other is not channel
    ]
    channel.category = category
    renumber_channels([*other_channels, channel])
