import phonenumbers
from django.db.models import Q, QuerySet, Value
from django.db.models.functions import Upper

from customers.models import Customer, ShortSubstrings
from customers.phones import normalize_phone
from customers.selectors.customers import list_customers

MOST_RECENTLY_ACTIVE_FIRST = ("-last_active_at", "-id")
TRIGRAM_LENGTH = 3


def search_customers(query: str) -> QuerySet[Customer]:
    """Match a query of digits against the phone, and any other query against the name."""
    digits = phonenumbers.normalize_digits_only(query)
    if digits and not any(character.isalpha() for character in query):
        return list_customers().filter(_build_phone_filter(query, digits))
    # A lone "+" is the start of a phone number, and matches every customer.
    words = query.removeprefix("+").split()
    if words and all(len(word) < TRIGRAM_LENGTH for word in words):
        has_words = Q(substrings__contains=[Upper(Value(word)) for word in words])
        return list_customers().alias(substrings=ShortSubstrings(Upper("name"))).filter(has_words)
    return list_customers().filter(*(Q(name__icontains=word) for word in words))


def _build_phone_filter(query: str, digits: str) -> Q:
    # Malaysia's country code ends in 0, so a national number is a substring of its E.164 form.
    contains_digits = Q(phone__contains=digits)
    phone = normalize_phone(query)
    return contains_digits if phone is None else contains_digits | Q(phone=phone)
