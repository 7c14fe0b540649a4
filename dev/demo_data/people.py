"""Names, mobile numbers and birthdays of customers."""

from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

MALAY_GIVEN_NAMES = (
    "Nurul Huda, Siti Aminah, Amirul, Hafiz, Farah, Syafiq, Izzati, Azman, Nadia, Khairul, "
    "Liyana, Danial, Zulaikha, Faizal, Aina, Irfan"
)
MALAY_FATHER_NAMES = (
    "Ismail, Abdullah, Yusof, Hassan, Osman, Zainal, Ibrahim, Razali, Hamid, Salleh"
)
CHINESE_SURNAMES = "Tan, Lim, Lee, Wong, Ng, Chong, Ong, Goh, Teoh, Yap, Chan, Khoo"
CHINESE_GIVEN_NAMES = (
    "Wei Ming, Siew Lan, Kah Wai, Hui Min, Jun Hao, Xin Yi, Chee Keong, Pei Shan, Kok Leong, "
    "Li Ting, Boon Huat, Jia Wen, Zhi Hao, Yoke Mei"
)
INDIAN_GIVEN_NAMES = (
    "Priya, Arjun, Deepa, Suresh, Anitha, Vignesh, Shalini, Ravi, Meena, Prakash, Divya, Ganesh"
)
INDIAN_FATHER_NAMES = "Subramaniam, Krishnan, Raj, Pillai, Menon, Muthusamy, Selvam, Ramasamy"
NAME_PARTS = (
    (MALAY_GIVEN_NAMES, MALAY_FATHER_NAMES),
    (CHINESE_SURNAMES, CHINESE_GIVEN_NAMES),
    (INDIAN_GIVEN_NAMES, INDIAN_FATHER_NAMES),
)
NAME_WEIGHTS = (3, 5, 2)
MOBILE_PREFIXES = ("12", "13", "16", "17", "19")
UNNAMED_PROBABILITY = 0.12
BIRTH_YEAR_PROBABILITY = 0.6


@dataclass(frozen=True)
class Person:
    name: str | None
    phone: str
    birth_day: int
    birth_month: int
    birth_year: int | None


def list_featured_people(today: date) -> list[Person]:
    """Return one customer for each outlet, with a fixed name and number and a birthday `today`."""
    return [
        Person("Aisyah Rahman", "+60123456789", today.day, today.month, 1992),
        Person("Tan Wei Sheng", "+60162345678", today.day, today.month, 1984),
        Person("Lakshmi Narayanan", "+60173456789", today.day, today.month, None),
    ]


def generate_people(count: int, random: Random) -> list[Person]:
    subscriber_numbers = random.sample(range(4_000_000, 9_000_000), count)
    return [_generate_person(number, random) for number in subscriber_numbers]


def _generate_person(subscriber_number: int, random: Random) -> Person:
    [name_parts] = random.choices(NAME_PARTS, NAME_WEIGHTS)
    name = " ".join(random.choice(names.split(", ")) for names in name_parts)
    birthday = date(1962, 1, 1) + timedelta(days=random.randrange(40 * 365))
    return Person(
        name=None if random.random() < UNNAMED_PROBABILITY else name,
        phone=f"+60{random.choice(MOBILE_PREFIXES)}{subscriber_number}",
        birth_day=birthday.day,
        birth_month=birthday.month,
        birth_year=birthday.year if random.random() < BIRTH_YEAR_PROBABILITY else None,
    )
