from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class JsonProvider(DefaultJSONProvider):
    def response(self, *args: Any, **kwargs: Any) -> Response:
        """Pydantic's encoder is several times faster than the standard library's."""
        data = args[0] if len(args) == 1 else args or kwargs
        return Response(to_json(data), mimetype=self.mimetype)

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            # Flask answers 400 only for a ValueError.
            raise ValueError("JSON is nested too deeply") from None
