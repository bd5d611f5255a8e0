"""Makes Django's admin write through the services and show their refusals."""

from collections.abc import Callable, Iterable
from typing import Any, TypeVar

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import ValidationError
from django.db import models, transaction
from django.http import HttpRequest, HttpResponse
from django.utils.text import capfirst

from tendero.core.errors import ConflictError, FieldError

REFUSAL_ERRORS = (ValidationError, FieldError, ConflictError)

Record = TypeVar("Record", bound=models.Model)


class ServiceForm(forms.ModelForm[Any]):
    refusal_message = ""

    def clean(self) -> dict[str, Any] | None:
        if self.refusal_message:
            raise ValidationError(self.refusal_message)
        return super().clean()


class ServiceAdmin(admin.ModelAdmin[Record]):
    """A subclass calls its services in `save_form`, and sets `add_form` and `form` to ServiceForm subclasses."""

    add_form: type[ServiceForm]
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER

    def changeform_view(self, request: Any, *args: Any, **kwargs: Any) -> HttpResponse:
        try:
            return super().changeform_view(request, *args, **kwargs)
        except REFUSAL_ERRORS as error:
            # The write was rolled back. The second call fails validation, so it shows the message and keeps the input.
            request.refusal_message = get_refusal_message(error)
            return super().changeform_view(request, *args, **kwargs)

    def get_form(self, request: HttpRequest, obj: Record | None = None, change: bool = False, **kwargs: Any) -> Any:
        # Django builds a new class on each call, so the attribute belongs to this request.
        form_class: Any = super().get_form(request, obj, change, form=self.form if obj else self.add_form, **kwargs)
        form_class.refusal_message = getattr(request, "refusal_message", "")
        return form_class

    def get_readonly_fields(self, request: HttpRequest, obj: Record | None = None) -> Any:
        return self.readonly_fields if obj else ()

    def lookup_allowed(self, lookup: str, value: str, request: Any = None) -> bool:
        """PostgreSQL rejects a NUL character, and Django passes list filter values to it unchecked."""
        return "\0" not in value and super().lookup_allowed(lookup, value, request)

    def save_model(self, *args: Any, **kwargs: Any) -> None:
        """The service has saved the record."""

    def save_related(self, *args: Any, **kwargs: Any) -> None:
        """No form has inlines or many-to-many fields."""

    def has_delete_permission(self, request: HttpRequest, obj: Record | None = None) -> bool:
        return False

    def apply_service(
        self, request: HttpRequest, records: Iterable[Record], call_service: Callable[[Record], None], outcome: str
    ) -> None:
        """Run a list action. A refusal for one of `records` does not affect the others."""
        for record in records:
            try:
                with transaction.atomic():
                    call_service(record)
            except REFUSAL_ERRORS as error:
                self.message_user(request, get_refusal_message(error), messages.ERROR)
            else:
                self.log_change(request, record, outcome)
                self.message_user(request, f"{outcome}: {record}", messages.SUCCESS)


def get_refusal_message(error: ValidationError | FieldError | ConflictError) -> str:
    return " ".join(error.messages) if isinstance(error, ValidationError) else f"{capfirst(error.message)}."
