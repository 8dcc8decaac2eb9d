"""The `FileStore` contract, against each implementation."""

import os
from io import BytesIO
from uuid import uuid4

import pytest
from flask import Flask
from pydantic import SecretStr

from dev.app import DevelopmentSettings
from veranda.storage.disk import DiskFileStore
from veranda.storage.errors import RangeNotSatisfiableError, StorageUnavailableError
from veranda.storage.setup import create_file_store


@pytest.fixture(params=["disk", "s3"])
def file_store(request, tmp_path):
    if request.param == "s3":
        return create_file_store(request.getfixturevalue("s3_settings"))
    return create_file_store(DevelopmentSettings(storage_directory=tmp_path))


@pytest.fixture
def key(file_store):
    """The key of a stored file that holds ten digits."""
    key = f"attachments/{uuid4()}"
    file_store.save(key, BytesIO(b"0123456789"))
    return key


def request_file(file_store, key, headers=None):
    app = Flask(__name__)
    app.testing = True
    app.get("/")(lambda: file_store.create_response(key, "video/mp4"))
    return app.test_client().get("/", headers=headers, buffered=True)


@pytest.mark.parametrize("byte_count", [0, 10 * 2**20])
def test_read_returns_the_saved_content(file_store, byte_count):
    content = os.urandom(byte_count)

    file_store.save("exports/1", BytesIO(content))

    assert file_store.read("exports/1") == content


def test_response_holds_the_whole_file(file_store, key):
    response = request_file(file_store, key)

    assert (response.status_code, response.data) == (200, b"0123456789")
    assert (response.mimetype, response.content_length) == ("video/mp4", 10)


@pytest.mark.parametrize(
    ("byte_range", "expected_data", "expected_range"),
    [("2-4", b"234", "2-4"), ("8-", b"89", "8-9"), ("-1", b"9", "9-9")],
)
def test_response_honours_a_range(file_store, key, byte_range, expected_data, expected_range):
    response = request_file(file_store, key, {"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.data) == (206, expected_data)
    assert response.headers["Content-Range"] == f"bytes {expected_range}/10"


def test_range_past_the_end_is_refused(file_store, key):
    with pytest.raises(RangeNotSatisfiableError):
        request_file(file_store, key, {"Range": "bytes=20-"})


def test_deleted_file_is_not_found(file_store, key):
    file_store.delete(key)

    with pytest.raises(FileNotFoundError):
        request_file(file_store, key)


def test_delete_can_be_repeated(file_store, key):
    file_store.delete(key)
    file_store.delete(key)

    with pytest.raises(FileNotFoundError):
        file_store.read(key)


def test_unwritable_directory_is_a_storage_error(tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(StorageUnavailableError):
        DiskFileStore(tmp_path / "file").save("attachments/1", BytesIO(b"1"))


def test_wrong_s3_secret_is_a_storage_error(s3_settings):
    settings = s3_settings.model_copy(update={"s3_secret_access_key": SecretStr("wrong")})

    with pytest.raises(StorageUnavailableError):
        create_file_store(settings).save("attachments/1", BytesIO(b"1"))
