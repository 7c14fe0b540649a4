import phonenumbers

DEFAULT_REGION = "MY"


def normalize_phone(text: str) -> str | None:
    """Return the E.164 form of `text`, or None when it is not a valid number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
