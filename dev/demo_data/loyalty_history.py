"""Customers, and each one's visits and points ledger."""

from dataclasses import asdict, dataclass, field
from datetime import datetime
from random import Random

from accounts.models import Staff
from customers.models import Customer, PointsEntry, PointsEntryType, Visit
from demo_data.chain import Branch, Chain
from demo_data.people import Person, generate_people, list_featured_people
from demo_data.trading_days import HISTORY_DAY_COUNT, TradingDay
from outlets.selectors import INITIAL_RATE_HUNDREDTHS

CUSTOMER_COUNT = 420
FIRST_MONTH_REGISTRATION_PROBABILITY = 0.35
# The daily visit probability of a regular, an occasional and a rare customer.
VISIT_PROBABILITIES = (0.25, 0.06, 0.012)
VISIT_PROBABILITY_WEIGHTS = (2, 4, 4)
LAPSE_PROBABILITY = 0.18
CROSS_OUTLET_PROBABILITY = 0.11
REDEMPTION_PROBABILITY = 0.16
REDEMPTION_POINTS = (100, 200, 300, 500)
ADJUSTMENT_PROBABILITY = 0.002
ADJUSTMENTS = (
    (50, "Goodwill for a wrong order"),
    (100, "Points from the old stamp card"),
    (-20, "Points given twice"),
)


@dataclass
class LoyaltyHistory:
    customers: list[Customer] = field(default_factory=list)
    visits: list[Visit] = field(default_factory=list)
    entries: list[PointsEntry] = field(default_factory=list)


def build_loyalty_history(chain: Chain, days: list[TradingDay], random: Random) -> LoyaltyHistory:
    simulation = LoyaltySimulation(chain, random)
    people = generate_people(CUSTOMER_COUNT, random)

    # Each outlet has a birthday, a redemption and a registration today.
    for branch, person in zip(chain.branches, list_featured_people(days[-1].date), strict=True):
        customer = simulation.add_customer(person, branch, days[:-1], VISIT_PROBABILITIES[0])
        simulation.add_visit(customer, branch, days[-1].get_time(0.9))
        simulation.add_redemption(customer, branch, days[-1].get_time(0.91))
        simulation.add_customer(people.pop(), branch, days[-1:], VISIT_PROBABILITIES[1])

    for person in people:
        [branch] = random.choices(chain.branches, [branch.traffic for branch in chain.branches])
        [visit_probability] = random.choices(VISIT_PROBABILITIES, VISIT_PROBABILITY_WEIGHTS)
        simulation.add_customer(person, branch, _pick_active_days(days, random), visit_probability)
    return simulation.history


def _pick_active_days(days: list[TradingDay], random: Random) -> list[TradingDay]:
    """Return the days from a customer's registration until today, or until they lapse."""
    is_early = random.random() < FIRST_MONTH_REGISTRATION_PROBABILITY
    active_days = days[random.randrange(30 if is_early else HISTORY_DAY_COUNT) :]
    lapsed_day_count = random.randint(35, 150)
    if random.random() < LAPSE_PROBABILITY and len(active_days) > lapsed_day_count:
        return active_days[:-lapsed_day_count]
    return active_days


@dataclass
class LoyaltySimulation:
    chain: Chain
    random: Random
    history: LoyaltyHistory = field(default_factory=LoyaltyHistory)

    def add_customer(
        self, person: Person, home: Branch, days: list[TradingDay], visit_probability: float
    ) -> Customer:
        """Register `person` on the first of `days`, and add their visits on all of them."""
        fraction = self.random.uniform(0, 0.98)
        registered_at = days[0].get_time(fraction)
        customer = Customer(
            **asdict(person),
            first_outlet=home.outlet,
            created_by=home.worker,
            occurred_at=registered_at,
            created_at=registered_at,
        )
        self.history.customers.append(customer)
        self.add_visit(customer, home, days[0].get_time(fraction + 0.002))
        for day in days[1:]:
            if self.random.random() < visit_probability * day.demand:
                self._add_return_visit(customer, home, day)
        return customer

    def add_visit(self, customer: Customer, branch: Branch, occurred_at: datetime) -> None:
        spend_sen = 300 + round(self.random.lognormvariate(5.6, 0.75)) * 10
        visit = Visit(
            customer_id=customer.id,
            outlet_id=branch.outlet.id,
            spend_sen=spend_sen,
            points_earned=spend_sen * INITIAL_RATE_HUNDREDTHS // 10_000,
            is_cross_outlet=branch.outlet.id != customer.first_outlet_id,
            staff_id=branch.worker.id,
            occurred_at=occurred_at,
            created_at=occurred_at,
        )
        self.history.visits.append(visit)
        entry = PointsEntry(type=PointsEntryType.EARN, points=visit.points_earned, visit=visit)
        self._append_entry(entry, customer, branch, branch.worker, occurred_at)

    def add_redemption(self, customer: Customer, branch: Branch, occurred_at: datetime) -> None:
        affordable = [points for points in REDEMPTION_POINTS if points < customer.points_balance]
        points = self.random.choice(affordable) if affordable else customer.points_balance
        entry = PointsEntry(type=PointsEntryType.REDEEM, points=-points)
        self._append_entry(entry, customer, branch, branch.worker, occurred_at)

    def _add_return_visit(self, customer: Customer, home: Branch, day: TradingDay) -> None:
        branch = home
        if self.random.random() < CROSS_OUTLET_PROBABILITY:
            branch = self.random.choice([other for other in self.chain.branches if other != home])
        fraction = self.random.triangular(0, 0.98, 0.75)
        self.add_visit(customer, branch, day.get_time(fraction))
        if customer.points_balance <= REDEMPTION_POINTS[0]:
            return

        occurred_at = day.get_time(fraction + 0.002)
        if self.random.random() < REDEMPTION_PROBABILITY:
            self.add_redemption(customer, branch, occurred_at)
        elif self.random.random() < ADJUSTMENT_PROBABILITY:
            points, reason = self.random.choice(ADJUSTMENTS)
            entry = PointsEntry(type=PointsEntryType.ADJUST, points=points, reason=reason)
            self._append_entry(entry, customer, branch, self.chain.admin, occurred_at)

    def _append_entry(
        self,
        entry: PointsEntry,
        customer: Customer,
        branch: Branch,
        staff: Staff,
        occurred_at: datetime,
    ) -> None:
        customer.points_balance += entry.points
        customer.last_sequence += 1
        customer.last_active_at = customer.updated_at = occurred_at
        entry.customer_id = customer.id
        entry.outlet_id = branch.outlet.id
        entry.staff_id = staff.id
        entry.sequence = customer.last_sequence
        entry.balance_after = customer.points_balance
        entry.occurred_at = entry.created_at = occurred_at
        self.history.entries.append(entry)
