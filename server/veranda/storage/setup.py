from veranda.core.settings import Settings
from veranda.storage.disk import DiskFileStore
from veranda.storage.file_store import FileStore


def create_file_store(settings: Settings) -> FileStore:
    if not settings.s3_bucket:
        return DiskFileStore(settings.storage_directory)
    # Imported here so that a server without S3 does not hold boto3 in memory.
    from veranda.storage.s3 import S3FileStore

    return S3FileStore(settings)
