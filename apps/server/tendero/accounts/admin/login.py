from typing import Any, cast

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from tendero.accounts.services.sessions import verify_credentials


class ThrottledLoginForm(AdminAuthenticationForm):
    """Shares the app's limits on failed sign-ins."""

    error_messages = {**AdminAuthenticationForm.error_messages, "invalid_login": "Wrong email or password"}

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        try:
            self.user_cache = verify_credentials(
                email=self.cleaned_data["username"],
                password=self.cleaned_data["password"],
                client_address=cast(HttpRequest, self.request).META["REMOTE_ADDR"],
            )
        except Throttled as error:
            raise ValidationError("Too many attempts. Try again in a few minutes.", code="throttled") from error
        if self.user_cache is None:
            raise self.get_invalid_login_error()
        self.confirm_login_allowed(self.user_cache)
        return self.cleaned_data
