"""Day boundaries in the active time zone, which authentication sets to the business's."""

from datetime import date, datetime, time, timedelta

from django.utils import timezone


def get_day_start(day: date) -> datetime:
    return timezone.make_aware(datetime.combine(day, time.min))


def get_next_day_start(day: date) -> datetime:
    return get_day_start(day + timedelta(days=1))
