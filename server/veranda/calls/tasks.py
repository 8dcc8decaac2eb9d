from datetime import timedelta

from celery import shared_task

from veranda.calls.enforcement import enforce_calls
from veranda.calls.models import Call


@shared_task
def expire_ring(scope_id: str) -> None:
    enforce_calls(Call.scope_id == scope_id)


@shared_task
def enforce_all_calls() -> None:
    """Remove vanished participants, lift expired timeouts, and do the work of any lost task."""
    enforce_calls()


SCHEDULE = [(enforce_all_calls, timedelta(seconds=5))]
