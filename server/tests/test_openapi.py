import json

from dev.commands import OPENAPI_PATH
from veranda.openapi import build_document


def test_openapi_file_is_current(app):
    is_current = json.loads(OPENAPI_PATH.read_text()) == build_document(app)

    assert is_current, "run `npm run generate:api`"
