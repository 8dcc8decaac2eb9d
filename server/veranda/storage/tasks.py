from celery import shared_task

from veranda.core.adapters import get_adapters


@shared_task(max_retries=None)
def delete_file(key: str) -> None:
    get_adapters().file_store.delete(key)
