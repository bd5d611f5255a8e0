import phonenumbers
from phonenumbers import PhoneNumberFormat, ValidationResult

from tendero.core.errors import FieldError


def parse_phone(text: str, default_country: str) -> str:
    """Return `text` in E.164 form, or "" if it is blank."""
    if not text:
        return ""
    try:
        number = phonenumbers.parse(text, default_country)
    except phonenumbers.NumberParseException as error:
        raise FieldError("phone", "invalid_phone", f"{text!r} is not a phone number") from error
    # Length is checked instead of validity, because the library's metadata lags behind newly assigned ranges.
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        raise FieldError("phone", "invalid_phone", f"{text!r} has the wrong number of digits")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_international_phone(phone: str) -> str:
    return _format_phone(phone, PhoneNumberFormat.INTERNATIONAL)


def format_national_phone(phone: str) -> str:
    return _format_phone(phone, PhoneNumberFormat.NATIONAL)


def _format_phone(phone: str, number_format: int) -> str:
    return phonenumbers.format_number(phonenumbers.parse(phone), number_format) if phone else ""
