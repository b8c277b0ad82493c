"""Parses a NOTAM's item D, the times at which it is active within its validity."""

from datetime import UTC, datetime

from clearway.feeds.notam.schedule.dates import Validity
from clearway.feeds.notam.schedule.grammar import parse_rules
from clearway.feeds.notam.schedule.months import assign_months
from clearway.feeds.notam.schedule.periods import build_periods
from clearway.feeds.notam.schedule.syntax import ScheduleError
from clearway.feeds.notam.schedule.tokens import tokenize_schedule
from clearway.feeds.notam.schedule.validation import (
    reject_ambiguous_exclusion,
    require_activity,
    require_dates_in_validity,
)
from clearway.feeds.records import DailyPeriod

MAX_ITEM_D_LENGTH = 2000


def parse_schedule(
    item_d: str, *, valid_from: datetime, valid_to: datetime | None
) -> tuple[DailyPeriod, ...] | None:
    """Return the UTC periods of `item_d`, or None unless all of it has exactly one reading.

    Dates need a `valid_to`: in an open validity they could recur every month or year.
    """
    if len(item_d) > MAX_ITEM_D_LENGTH:
        return None
    validity = Validity(valid_from.astimezone(UTC), valid_to.astimezone(UTC) if valid_to else None)
    try:
        tokens = assign_months(tokenize_schedule(item_d), validity.start.date())
        rules = parse_rules(tokens)
        require_dates_in_validity(rules, validity)
        reject_ambiguous_exclusion(rules, validity)
        periods = [period for rule in rules for period in build_periods(rule, validity)]
        require_activity(periods, validity)
    except ScheduleError:
        return None
    return tuple(periods)
