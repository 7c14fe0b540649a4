import re

import phonenumbers

DEFAULT_REGION = "MY"
# libphonenumber converts letters to keypad digits or drops them: 012-345XXXX gives 012-3459999.
LETTER_AFTER_DIGIT_PATTERN = re.compile(r"\d[\W_]*[a-z]", re.IGNORECASE)


def normalize_phone(text: str) -> str | None:
    """Return the E.164 form of `text`, or None when it is not a valid number."""
    if LETTER_AFTER_DIGIT_PATTERN.search(text):
        return None
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
