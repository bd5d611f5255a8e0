from datetime import date
from decimal import Decimal
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers
from rest_framework.request import Request

from tendero.core.errors import ErrorCode, FieldError

Serializer = serializers.Serializer[Any]


def validate_body(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    """Return the validated body. In a PATCH request every field is optional."""
    return _validate(serializer_class(data=request.data, partial=request.method == "PATCH"))


def validate_query(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    """Return the validated query parameters. An empty parameter counts as absent."""
    return _validate(serializer_class(data={name: value for name, value in request.query_params.items() if value}))


def _validate(serializer: Serializer) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class PriceField(serializers.DecimalField):
    """An input amount that fits numeric(12,2)."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=12, decimal_places=2, min_value=Decimal(0), **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        # Adding zero turns "-0.00" into "0.00".
        return super().to_internal_value(data) + 0


class MoneyField(serializers.CharField):
    """An output amount of any magnitude, such as "3.50"."""

    def to_representation(self, value: Any) -> str:
        return f"{value:.2f}"


class BoundedDateField(serializers.DateField):
    """A date that stays representable after time zone conversion and period arithmetic."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            validators=[MinValueValidator(date(1900, 1, 1)), MaxValueValidator(date(2999, 12, 31))], **kwargs
        )


class SearchQuerySerializer(Serializer):
    search = serializers.CharField(required=False, allow_blank=True, max_length=200)


class DateRangeSerializer(Serializer):
    date_from = BoundedDateField(required=False)
    date_to = BoundedDateField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("date_from", date.min) > attrs.get("date_to", date.max):
            raise FieldError("date_to", "before_start", f"must not be before date_from {attrs['date_from']}")
        return attrs


class FieldErrorSerializer(Serializer):
    code = serializers.CharField()
    detail = serializers.CharField()


class ErrorSerializer(Serializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    detail = serializers.CharField()

    def get_fields(self) -> dict[str, Any]:
        # A class attribute named `fields` would shadow Serializer.fields.
        field_errors = serializers.DictField(child=FieldErrorSerializer(many=True), required=False)
        return {**super().get_fields(), "fields": field_errors}


class HealthSerializer(Serializer):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()
