"""Helpers for named aggregates (measures) and their integer results (figures)."""

from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from typing import Any

from django.db import connection, transaction
from django.db.models import Aggregate, QuerySet

Measures = Mapping[str, Aggregate]
Figures = dict[str, int]

# A year's groups by customer spill to disk with the default work_mem of 4 MB.
SNAPSHOT_SETTINGS_SQL = """
    SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY;
    SET LOCAL work_mem = '32MB'
"""


def aggregate_by(records: QuerySet[Any], key: str, measures: Measures) -> dict[Any, Figures]:
    """Return the figures for each value of the field or annotation `key`, in one query."""
    # Without the prefix, a measure named after a field would hide it from the other measures.
    annotations = {f"measure_{name}": measure for name, measure in measures.items()}
    rows = records.values_list(key).annotate(**annotations)
    return {group: dict(zip(measures, values, strict=True)) for group, *values in rows}


def sum_figures(rows: Iterable[Mapping[str, Any]], names: Iterable[str]) -> Figures:
    """Return the sum of each of `names` over `rows`, which is 0 when there are none."""
    row_list = list(rows)
    return {name: sum(row[name] for row in row_list) for name in names}


@contextmanager
def use_snapshot() -> Iterator[None]:
    """Make all queries of the block see the same committed data, so their figures reconcile.

    Inside an existing transaction the isolation level can no longer change, and it applies.
    """
    is_outermost = not connection.in_atomic_block
    with transaction.atomic(savepoint=False):
        if is_outermost:
            with connection.cursor() as cursor:
                cursor.execute(SNAPSHOT_SETTINGS_SQL)
        yield
