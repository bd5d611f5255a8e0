import re

GTIN_LENGTH = 14
UPC_E_LENGTH = 8


def normalize_barcode(barcode: str) -> str:
    """Return one form for all spellings of a GTIN (UPC-E, UPC-A, EAN-8, EAN-13, GTIN-14). Other codes are kept."""
    digits = re.sub(r"[\s-]", "", barcode)
    # Both patterns allow for a spreadsheet having dropped leading zeros.
    if re.fullmatch(r"0?[0-9]{7}", digits):
        upc_a_digits = _expand_upc_e(digits.zfill(UPC_E_LENGTH))
        if _has_valid_check_digit(upc_a_digits):
            return upc_a_digits.zfill(GTIN_LENGTH)
    if re.fullmatch(r"[0-9]{8,14}", digits):
        return digits.zfill(GTIN_LENGTH)
    return barcode.strip()


def _has_valid_check_digit(digits: str) -> bool:
    weighted_sum = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(reversed(digits)))
    return weighted_sum % 10 == 0


def _expand_upc_e(digits: str) -> str:
    """Return the UPC-A form. The seventh digit selects where the suppressed zeros go."""
    selector, check_digit = digits[6], digits[7]
    if selector in "012":
        return f"{digits[:3]}{selector}0000{digits[3:6]}{check_digit}"
    if selector == "3":
        return f"{digits[:4]}00000{digits[4:6]}{check_digit}"
    if selector == "4":
        return f"{digits[:5]}00000{digits[5]}{check_digit}"
    return f"{digits[:6]}0000{selector}{check_digit}"
