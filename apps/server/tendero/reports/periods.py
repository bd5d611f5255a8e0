from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """A range of days in the business's time zone. Both ends are inclusive."""

    date_from: date
    date_to: date

    @property
    def day_count(self) -> int:
        return (self.date_to - self.date_from).days + 1

    def list_days(self) -> list[date]:
        return [self.date_from + timedelta(days=offset) for offset in range(self.day_count)]

    def get_previous_period(self) -> "Period":
        """A month, or its first days, is compared with the same part of the month before; any other range with the
        same number of days just before it."""
        day_before = self.date_from - ONE_DAY
        if self.date_from != self.date_to.replace(day=1) or self.day_count == 1:
            return Period(self.date_from - timedelta(days=self.day_count), day_before)
        is_whole_month = (self.date_to + ONE_DAY).day == 1
        last_day = day_before.day if is_whole_month else min(self.date_to.day, day_before.day)
        return Period(day_before.replace(day=1), day_before.replace(day=last_day))
