"""The chain's calendar. Every outlet is in one time zone."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.utils import timezone

BUSINESS_TIME_ZONE = ZoneInfo("Asia/Kuala_Lumpur")


def to_local_date(moment: datetime) -> date:
    return moment.astimezone(BUSINESS_TIME_ZONE).date()


def get_local_today() -> date:
    return to_local_date(timezone.now())
