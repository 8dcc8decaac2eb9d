import pytest


@pytest.fixture
def app_context(app):
    with app.app_context():
        yield
