"""Fixtures that tests of every domain use."""

from unittest.mock import patch

import pytest
from psycopg import Cursor

from tests.support.communities import CommunityFactory
from tests.support.factories import create_friendship, open_dm


@pytest.fixture
def alice(create_user):
    return create_user("alice")


@pytest.fixture
def bob(create_user):
    return create_user("bob")


@pytest.fixture
def carol(create_user):
    return create_user("carol")


@pytest.fixture
def dm_id(alice, bob):
    """The DM of alice and bob, who are friends."""
    create_friendship(alice, bob)
    return open_dm(alice, bob)


@pytest.fixture
def community(alice, bob):
    """A community that alice owns, in which bob is a member without roles."""
    community = CommunityFactory(alice)
    community.add_member(bob)
    return community


@pytest.fixture
def count_queries():
    """A function that calls its argument and returns the number of SQL statements executed."""

    def count_queries(function):
        with patch.object(Cursor, "execute", autospec=True, side_effect=Cursor.execute) as execute:
            function()
        return execute.call_count

    return count_queries


@pytest.fixture
def count_files(app, tmp_path, monkeypatch):
    """A function that counts the files stored during this test."""
    monkeypatch.setattr(app.extensions["veranda.adapters"].file_store, "root_directory", tmp_path)
    return lambda: len(list(tmp_path.glob("*/*")))
