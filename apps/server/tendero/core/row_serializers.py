from collections.abc import Callable, Iterable
from functools import cache
from operator import attrgetter
from typing import Any

from tendero.core.serializers import Serializer

FieldReader = tuple[str, Callable[[Any], Any], Callable[[Any], Any]]


# REST framework deep-copies the fields for each serializer instance and inspects each value that it reads. This base
# class builds the fields once per class, so they must not read `context`, and it takes objects, not dictionaries.
# A docstring would become the description of every subclass in openapi.yaml.
class RowSerializer(Serializer):
    def to_representation(self, instance: Any) -> dict[str, Any]:
        row = {}
        for name, get_value, format_value in _build_field_readers(type(self)):
            value = get_value(instance)
            row[name] = None if value is None else format_value(value)
        return row

    def serialize_rows(self, instances: Iterable[Any]) -> list[dict[str, Any]]:
        return [self.to_representation(instance) for instance in instances]


@cache
def _build_field_readers(serializer_class: type[RowSerializer]) -> list[FieldReader]:
    readers: list[FieldReader] = []
    for name, field in serializer_class().fields.items():
        # get_attribute handles the source "*" and a null relation in a dotted source.
        get_value = attrgetter(*field.source_attrs) if len(field.source_attrs) == 1 else field.get_attribute
        readers.append((name, get_value, field.to_representation))
    return readers
