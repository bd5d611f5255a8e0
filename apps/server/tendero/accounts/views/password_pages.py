"""The web pages that a set-password or reset-password email links to."""

from typing import Any

from django import forms
from django.contrib.auth.forms import SetPasswordForm
from django.contrib.auth.views import PasswordResetConfirmView
from django.urls import reverse
from django.views.generic import TemplateView

from tendero.accounts.models import Account
from tendero.accounts.serializers import MAX_PASSWORD_LENGTH
from tendero.accounts.services.accounts import set_password
from tendero.accounts.texts import get_texts


class NewPasswordForm(SetPasswordForm):  # type: ignore[type-arg]
    new_password1 = forms.CharField(strip=False, max_length=MAX_PASSWORD_LENGTH)

    def clean(self) -> dict[str, Any]:
        """Report a weak password under the first field. Django reports it under the repetition."""
        self.validate_passwords("new_password1", "new_password2")
        self.validate_password_for_user(self.user, "new_password1")
        return self.cleaned_data

    def save(self, commit: bool = True) -> Any:
        set_password(account=self.user, new_password=self.cleaned_data["new_password1"])
        return self.user

    def get_error_texts(self, texts: dict[str, str]) -> dict[str, str]:
        """Return the text of each field's first error, chosen by its code."""
        return {
            field_name: texts.get(errors[0].code or "", texts["password_invalid"])
            for field_name, errors in self.errors.as_data().items()
        }


class PasswordFormView(PasswordResetConfirmView):
    form_class = NewPasswordForm

    def get_user(self, uidb64: str) -> Account | None:
        account = super().get_user(uidb64)
        return account if account is not None and account.is_active else None

    def get_template_names(self) -> list[str]:
        return ["accounts/password/form.html" if self.validlink else "accounts/password/expired.html"]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        texts = get_texts(self.kwargs["language"])
        context = super().get_context_data(language=self.kwargs["language"], texts=texts, **kwargs)
        if form := context["form"]:
            context["errors"] = form.get_error_texts(texts)
        return context

    def get_success_url(self) -> str:
        return reverse("password-saved", args=[self.kwargs["language"]])


class PasswordSavedView(TemplateView):
    template_name = "accounts/password/saved.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(texts=get_texts(kwargs["language"]), **kwargs)
