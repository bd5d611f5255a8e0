from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from tendero.core.errors import PayloadTooLargeError

MAX_JSON_BYTES = 2**20


class BoundedJSONParser(JSONParser):
    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise PayloadTooLargeError("The JSON body", MAX_JSON_BYTES)
        try:
            # RFC 8259 defines JSON as UTF-8, with no charset parameter.
            return super().parse(BytesIO(body), media_type, {"encoding": "utf-8"})
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply") from error
