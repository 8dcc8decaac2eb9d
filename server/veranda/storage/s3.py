import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from flask import Response, request

from veranda.core.settings import Settings
from veranda.storage.errors import RangeNotSatisfiableError, StorageUnavailableError

logger = logging.getLogger(__name__)

CHUNK_SIZE_BYTES = 64 * 2**10
CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=50,
    # Several S3-compatible servers reject the checksum trailers that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3FileStore:
    """Downloads pass through this server, so the bucket need not be reachable by phones."""

    def __init__(self, settings: Settings) -> None:
        self.bucket = settings.s3_bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def save(self, key: str, content: IO[bytes]) -> None:
        with convert_errors(key):
            self.client.put_object(Bucket=self.bucket, Key=key, Body=content)

    def read(self, key: str) -> bytes:
        with convert_errors(key):
            return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()

    def delete(self, key: str) -> None:
        with convert_errors(key):
            self.client.delete_object(Bucket=self.bucket, Key=key)

    def create_response(self, key: str, mime: str) -> Response:
        with convert_errors(key):
            if request.range:
                stored = self.client.get_object(
                    Bucket=self.bucket, Key=key, Range=request.range.to_header()
                )
            else:
                stored = self.client.get_object(Bucket=self.bucket, Key=key)
        response = Response(stored["Body"].iter_chunks(CHUNK_SIZE_BYTES), mimetype=mime)
        response.call_on_close(stored["Body"].close)
        response.content_length = stored["ContentLength"]
        response.accept_ranges = "bytes"
        if "ContentRange" in stored:
            response.status_code = 206
            response.headers["Content-Range"] = stored["ContentRange"]
        return response


@contextmanager
def convert_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        code = error.response["Error"].get("Code") if isinstance(error, ClientError) else None
        if code == "NoSuchKey":
            raise FileNotFoundError(key) from None
        if code == "InvalidRange":
            raise RangeNotSatisfiableError(f"Range header is outside file {key}") from None
        logger.exception("S3 storage failed for %s", key)
        raise StorageUnavailableError(f"S3 storage failed for {key}") from error
