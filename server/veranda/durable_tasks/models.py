from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.database import Model, id_column


class DurableTask(Model):
    __tablename__ = "durable_tasks"

    id: Mapped[str] = id_column()
    # The name of the Celery task. Renaming its function or module needs a migration of these rows.
    name: Mapped[str]
    arguments: Mapped[list[object]] = mapped_column(JSONB)
    due_at: Mapped[datetime] = mapped_column(index=True)
    retry_count: Mapped[int] = mapped_column(default=0)
