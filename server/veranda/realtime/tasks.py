from celery import shared_task
from sqlalchemy import select

from veranda.core.clock import get_utc_now
from veranda.core.database import commit_transaction, db
from veranda.realtime.connections import HEARTBEAT_INTERVAL, delete_connection
from veranda.realtime.models import Connection


@shared_task
def delete_expired_connections() -> None:
    """Remove the connections of workers that died, so that their users go offline."""
    expired = db.session.scalars(select(Connection).where(Connection.expires_at < get_utc_now()))
    for connection in expired.all():
        delete_connection(connection.socket_id, connection.user_id)
        # Release each user's row lock before taking the next.
        commit_transaction()


SCHEDULE = [(delete_expired_connections, HEARTBEAT_INTERVAL)]
