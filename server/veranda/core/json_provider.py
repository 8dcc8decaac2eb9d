from typing import Any

from apiflask.schema_adapters import registry
from apiflask.schema_adapters.pydantic import PydanticAdapter
from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel
from pydantic_core import to_json


class ModelOutputAdapter(PydanticAdapter):
    """Passes a response model to `JsonProvider` as it is. APIFlask would copy it into dicts."""

    def serialize_output(self, data: Any, many: bool = False) -> Any:
        return data if isinstance(data, BaseModel) else super().serialize_output(data, many)


registry.register("pydantic", ModelOutputAdapter)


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
