"""Querysets that are compiled to SQL once. For a lookup by key, compiling takes longer than PostgreSQL's answer."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from typing import Any, Generic, TypeVar

from django.db import DEFAULT_DB_ALIAS, connection
from django.db.models import Model, QuerySet
from django.db.models.expressions import RawSQL

from tendero.core.prepared_statements import execute_prepared

ModelType = TypeVar("ModelType", bound=Model)


@dataclass(frozen=True)
class ParameterName:
    name: str


class Parameter(RawSQL):
    """A placeholder for the keyword argument `name` of CompiledQuery.fetch_instances."""

    def __init__(self, name: str, sql: str = "%s") -> None:
        super().__init__(sql, [ParameterName(name)])


class CompiledQuery(Generic[ModelType]):
    """Returns the instances of `queryset`, with its annotations as psycopg returns them. Rows are never cached.

    `related_models` replaces select_related: it maps each relation's path to its model, a parent before its children.
    """

    def __init__(self, queryset: QuerySet[ModelType], related_models: Mapping[str, type[Model]] | None = None) -> None:
        self.queryset = queryset
        self.related_models = related_models or {}
        self.annotation_names = list(queryset.query.annotations)
        self.column_names = [*_list_column_names(queryset.model), *self.annotation_names]
        for path, model in self.related_models.items():
            self.column_names += [f"{path}__{name}" for name in _list_column_names(model)]

    def fetch_instances(self, **parameters: object) -> list[ModelType]:
        sql, sql_parameters = self._statement
        values = [parameters[value.name] if isinstance(value, ParameterName) else value for value in sql_parameters]
        return [self._build_instance(iter(row)) for row in execute_prepared(sql, values)]

    @cached_property
    def _statement(self) -> tuple[str, Sequence[Any]]:
        return self.queryset.values_list(*self.column_names).query.sql_with_params()

    def _build_instance(self, values: Iterator[Any]) -> ModelType:
        instance: ModelType = _read_instance(self.queryset.model, values)
        for name in self.annotation_names:
            setattr(instance, name, next(values))
        instances_by_path = {"": instance}
        for path, model in self.related_models.items():
            parent_path, _, name = path.rpartition("__")
            instances_by_path[path] = _read_instance(model, values)
            if parent := instances_by_path[parent_path]:
                setattr(parent, name, instances_by_path[path])
        return instance


@cache
def _list_column_names(model: type[Model]) -> list[str]:
    return [field.attname for field in model._meta.concrete_fields]


def _read_instance(model: type[Model], values: Iterator[Any]) -> Any:
    """Consume the columns of `model` from `values`. Return None where an outer join matched no row."""
    field_values = [
        field.from_db_value(value, None, connection) if hasattr(field, "from_db_value") else value
        for field, value in zip(model._meta.concrete_fields, values, strict=False)
    ]
    instance = model.from_db(DEFAULT_DB_ALIAS, _list_column_names(model), field_values)
    return None if instance.pk is None else instance
