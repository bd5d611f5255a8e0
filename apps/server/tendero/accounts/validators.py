from zoneinfo import available_timezones

import phonenumbers
from babel.numbers import is_currency
from django.core.exceptions import ValidationError


def validate_currency(currency: str) -> None:
    if not is_currency(currency):
        raise ValidationError(f"currency must be an ISO 4217 code such as USD, got {currency!r}")


def validate_country(country: str) -> None:
    if country not in phonenumbers.SUPPORTED_REGIONS:
        raise ValidationError(f"country must be an ISO 3166 code such as EC, got {country!r}")


def validate_timezone(timezone: str) -> None:
    if timezone not in available_timezones():
        raise ValidationError(f"timezone must be an IANA name such as America/Guayaquil, got {timezone!r}")
