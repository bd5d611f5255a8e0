from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import get_territory_currencies
from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AdminEmailInputWidget
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from phonenumbers import SUPPORTED_REGIONS

from tendero.accounts.admin.base import ServiceAdmin, ServiceForm
from tendero.accounts.models import Business
from tendero.accounts.services.businesses import create_business, update_business

ADMIN_LOCALE = Locale("en")
BLANK_CHOICE = ("", "---------")


def list_country_choices() -> list[tuple[str, str]]:
    choices = [(code, ADMIN_LOCALE.territories[code]) for code in SUPPORTED_REGIONS]
    return [BLANK_CHOICE, *sorted(choices, key=lambda choice: choice[1])]


def list_currency_choices() -> list[tuple[str, str]]:
    codes = {code for country in SUPPORTED_REGIONS for code in get_territory_currencies(country)}
    return [BLANK_CHOICE, *[(code, f"{code} · {ADMIN_LOCALE.currencies[code]}") for code in sorted(codes)]]


def list_timezone_choices() -> list[tuple[str, str]]:
    return [BLANK_CHOICE, *[(name, name) for name in sorted(available_timezones())]]


class BusinessForm(ServiceForm):
    country = forms.ChoiceField(choices=list_country_choices, help_text="Sets number formats and the phone prefix.")
    currency = forms.ChoiceField(choices=list_currency_choices, help_text="Changing it later converts no amounts.")
    timezone = forms.ChoiceField(
        choices=list_timezone_choices, label="Time zone", help_text="Orders and reports use its days and hours."
    )

    class Meta:
        fields = ("name", "country", "currency", "timezone")


class NewBusinessForm(BusinessForm):
    owner_email = forms.EmailField(
        widget=AdminEmailInputWidget, help_text="An enabled account that belongs to no business."
    )


@admin.register(Business)
class BusinessAdmin(ServiceAdmin[Business]):
    add_form = NewBusinessForm
    form = BusinessForm
    readonly_fields = ("invite_code", "get_team_link", "created_at")
    list_display = ("name", "country", "currency", "timezone", "get_team_link", "created_at")
    search_fields = ("name", "=invite_code")
    ordering = ("name", "id")

    def save_form(self, request: HttpRequest, form: ServiceForm, change: bool) -> Business:
        if change:
            return update_business(business=form.instance, **form.cleaned_data)
        return create_business(**form.cleaned_data)

    @admin.display(description="team")
    def get_team_link(self, business: Business) -> str:
        url = reverse("admin:accounts_member_changelist", query={"business__id__exact": str(business.id)})
        return format_html('<a href="{}">Members</a>', url)
