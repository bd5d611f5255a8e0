from decimal import ROUND_HALF_UP, Decimal


def compute_percentage(part: Decimal, whole: Decimal) -> float | None:
    """Return `part` as a percentage of `whole`, to one decimal, or None if `whole` is 0."""
    if whole == 0:
        return None
    return int((part * 1000 / whole).to_integral_value(ROUND_HALF_UP)) / 10
