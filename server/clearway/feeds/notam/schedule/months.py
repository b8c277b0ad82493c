"""Merges month names into the day numbers that they apply to."""

from datetime import date
from itertools import pairwise

from clearway.feeds.notam.schedule.syntax import PartialDate, ScheduleError
from clearway.feeds.notam.schedule.tokens import Month, Token


def assign_months(tokens: list[Token], first_valid_date: date) -> list[Token]:
    """Return `tokens` without Month tokens. Dates read either all "OCT 24" or all "24 OCT"."""
    months = [token.number for token in tokens if isinstance(token, Month)]
    if not months:
        return tokens
    if _has_day_after_each_month(tokens):
        # Publishers omit the month in which the validity starts: "19-24 H24, NOV 02 H24".
        names_next_month_first = months[0] == first_valid_date.month % 12 + 1
        initial_month = first_valid_date.month if names_next_month_first else None
        initial_date = PartialDate(first_valid_date.day, initial_month)
        return _propagate_months(tokens, step=1, initial_date=initial_date)
    if _has_day_after_each_month(tokens[::-1]):
        return _propagate_months(tokens, step=-1, initial_date=None)
    raise ScheduleError(f"months={months} neither all precede nor all follow a day number")


def _has_day_after_each_month(tokens: list[Token]) -> bool:
    return all(
        isinstance(next_token, PartialDate)
        for token, next_token in pairwise([*tokens, None])
        if isinstance(token, Month)
    )


def _propagate_months(
    tokens: list[Token], *, step: int, initial_date: PartialDate | None
) -> list[Token]:
    """Apply each month to the day numbers after it (`step` 1) or before it (`step` -1)."""
    merged_tokens: list[Token] = []
    previous_date = initial_date
    for previous_token, token in pairwise([None, *tokens[::step]]):
        if isinstance(token, PartialDate):
            if isinstance(previous_token, Month):
                previous_date = PartialDate(token.day, previous_token.number)
            else:
                previous_date = _inherit_month(token, previous_date, step)
            merged_tokens.append(previous_date)
        elif token is not None and not isinstance(token, Month):
            merged_tokens.append(token)
    return merged_tokens[::step]


def _inherit_month(value: PartialDate, previous: PartialDate | None, step: int) -> PartialDate:
    """A day out of sequence, as in "NOV 30 01", may be in another month and inherits none."""
    if previous is None or (value.day - previous.day) * step < 0:
        return value
    return PartialDate(value.day, previous.month)
