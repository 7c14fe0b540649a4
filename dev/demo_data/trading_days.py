from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from core.business_time import BUSINESS_TIME_ZONE, to_local_date

HISTORY_DAY_COUNT = 427
OPENING_TIME = time(10)
CLOSING_TIME = time(22)
DEMAND_BY_WEEKDAY = (0.7, 0.75, 0.85, 0.9, 1.3, 1.5, 1.1)
DEMAND_BY_MONTH = {1: 1.15, 2: 1.25, 3: 0.9, 6: 1.05, 9: 0.9, 12: 1.3}


@dataclass(frozen=True)
class TradingDay:
    date: date
    days_ago: int
    opens_at: datetime
    closes_at: datetime
    # Sales relative to an average day.
    demand: float

    @property
    def is_today(self) -> bool:
        return self.days_ago == 0

    def get_time(self, fraction: float) -> datetime:
        """Return the time at `fraction` (0 to 1) of the opening hours."""
        return self.opens_at + (self.closes_at - self.opens_at) * fraction


def list_trading_days(*, now: datetime) -> list[TradingDay]:
    """Return the days of the history, oldest first. The last one ends at or before `now`."""
    return [_build_day(days_ago, now) for days_ago in range(HISTORY_DAY_COUNT, -1, -1)]


def _build_day(days_ago: int, now: datetime) -> TradingDay:
    local_date = to_local_date(now) - timedelta(days=days_ago)
    opens_at = datetime.combine(local_date, OPENING_TIME, BUSINESS_TIME_ZONE)
    closes_at = min(datetime.combine(local_date, CLOSING_TIME, BUSINESS_TIME_ZONE), now)
    if closes_at - opens_at < timedelta(hours=1):
        # Today has activity even when the data is loaded before opening time.
        opens_at = datetime.combine(local_date, time.min, BUSINESS_TIME_ZONE)
    demand = DEMAND_BY_WEEKDAY[local_date.weekday()] * DEMAND_BY_MONTH.get(local_date.month, 1)
    return TradingDay(local_date, days_ago, opens_at, closes_at, demand)
