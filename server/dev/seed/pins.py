from sqlalchemy import select

from dev.seed.timeline import UserIds
from veranda.core.database import db
from veranda.messages.models import Message
from veranda.pins.service import set_pin

PINNED_PHRASES = ["Worth the 4 am alarm", "this Saturday", "North ridge loop", "perfect campsite"]


def seed_pins(user_ids: UserIds) -> None:
    for phrase in PINNED_PHRASES:
        statement = select(Message.id).where(Message.body.contains(phrase))
        set_pin(user_ids["sam"], db.session.scalars(statement).one(), is_pinned=True)
