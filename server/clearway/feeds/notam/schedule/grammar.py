"""Parses item D's tokens into rules.

Each `_parse` function consumes its part of this grammar from the front of `tokens`:

    schedule   = group {"," group}
    group      = times [days] [exclusion] | rule {rule}
    rule       = day time "-" day time [exclusion]
               | days times [exclusion]
               | days exclusion times
    days       = "DAILY" | day ["-" day] {day ["-" day]}
    times      = time_range {time_range}
    time_range = time "-" time | "H24" | "HJ" | "HN"
    exclusion  = "EXC" days
"""

from datetime import time
from itertools import pairwise, takewhile

from clearway.feeds.notam.schedule.syntax import (
    NO_DAYS,
    ContinuousRule,
    DateRange,
    DayList,
    PartialDate,
    RepeatingRule,
    Rule,
    ScheduleError,
    TimeRange,
    Weekday,
)
from clearway.feeds.notam.schedule.tokens import Keyword, Token
from clearway.feeds.records import ALL_WEEKDAYS, SunTime

EVERY_DAY = DayList(weekdays=ALL_WEEKDAYS)


def parse_rules(tokens: list[Token]) -> list[Rule]:
    groups = _split_groups(tokens)
    _reject_ambiguous_groups(groups)
    return [rule for group in groups for rule in _parse_group(group)]


def _reject_ambiguous_groups(groups: list[list[Token]]) -> None:
    """Reject a group without days that may share the days of an adjacent group.

    In "MON 0800-1000, 1200-1400" and "1200-1400, 0800-1000 MON", 1200 is on Mondays or daily.
    """
    for group, next_group in pairwise(groups):
        has_days, next_has_days = _has_active_days(group), _has_active_days(next_group)
        is_every_day = Keyword.DAILY in group and Keyword.EXCEPT not in group
        if has_days and not next_has_days and not is_every_day:
            raise ScheduleError(f"group={next_group} may share the days of the previous group")
        if next_has_days and not has_days and _starts_with_time(next_group):
            raise ScheduleError(f"group={group} may share the days of the next group")


def _has_active_days(group: list[Token]) -> bool:
    tokens = takewhile(lambda token: token is not Keyword.EXCEPT, group)
    return any(
        token is Keyword.DAILY or isinstance(token, Weekday | PartialDate) for token in tokens
    )


def _split_groups(tokens: list[Token]) -> list[list[Token]]:
    groups: list[list[Token]] = [[]]
    for token in tokens:
        if token is Keyword.COMMA:
            groups.append([])
        else:
            groups[-1].append(token)
    return groups


def _parse_group(tokens: list[Token]) -> list[Rule]:
    if _starts_with_time(tokens):
        return [_parse_times_first_rule(tokens)]
    rules = [_parse_rule(tokens)]
    while tokens:
        rules.append(_parse_rule(tokens))
    return rules


def _parse_rule(tokens: list[Token]) -> Rule:
    match tokens:
        case [_, time() | SunTime(), Keyword.DASH, Weekday() | PartialDate(), *_]:
            return _parse_continuous_rule(tokens)
        case _:
            return _parse_days_first_rule(tokens)


def _parse_continuous_rule(tokens: list[Token]) -> ContinuousRule:
    first_day, start = _parse_day(tokens), _parse_time(tokens)
    _accept_keyword(tokens, Keyword.DASH)
    last_day, end = _parse_day(tokens), _parse_time(tokens)
    days = _build_day_range(first_day, last_day)
    return ContinuousRule(days, TimeRange(start, end), _parse_final_exclusion(tokens))


def _parse_days_first_rule(tokens: list[Token]) -> RepeatingRule:
    days = _parse_days(tokens)
    if _accept_keyword(tokens, Keyword.EXCEPT):
        excluded_days = _parse_days(tokens)
        return RepeatingRule(days, _parse_time_ranges(tokens), excluded_days)
    return RepeatingRule(days, _parse_time_ranges(tokens), _parse_final_exclusion(tokens))


def _parse_times_first_rule(tokens: list[Token]) -> RepeatingRule:
    time_ranges = _parse_time_ranges(tokens)
    days = _parse_days(tokens) if tokens and tokens[0] is not Keyword.EXCEPT else EVERY_DAY
    excluded_days = _parse_final_exclusion(tokens)
    # In "0800-1000 TUE 1200-1400", TUE could belong to either time range.
    _require_group_end(tokens)
    return RepeatingRule(days, time_ranges, excluded_days)


def _parse_final_exclusion(tokens: list[Token]) -> DayList:
    if not _accept_keyword(tokens, Keyword.EXCEPT):
        return NO_DAYS
    excluded_days = _parse_days(tokens)
    # Without a comma, the excluded days cannot be told from those of a following rule.
    _require_group_end(tokens)
    return excluded_days


def _parse_days(tokens: list[Token]) -> DayList:
    if _accept_keyword(tokens, Keyword.DAILY):
        return EVERY_DAY
    day_ranges = [_parse_day_range(tokens)]
    while tokens and isinstance(tokens[0], Weekday | PartialDate):
        day_ranges.append(_parse_day_range(tokens))
    weekdays = tuple(weekday for days in day_ranges for weekday in days.weekdays)
    date_ranges = tuple(date_range for days in day_ranges for date_range in days.date_ranges)
    if weekdays and date_ranges:
        # "FRI DEC 25" is either one day, or that date and every Friday.
        raise ScheduleError(f"weekdays={weekdays} are mixed with date_ranges={date_ranges}")
    return DayList(weekdays, date_ranges)


def _parse_day_range(tokens: list[Token]) -> DayList:
    first_day = _parse_day(tokens)
    last_day = _parse_day(tokens) if _accept_keyword(tokens, Keyword.DASH) else first_day
    return _build_day_range(first_day, last_day)


def _build_day_range(first: Weekday | PartialDate, last: Weekday | PartialDate) -> DayList:
    if isinstance(first, Weekday) and isinstance(last, Weekday):
        day_count = (last.index - first.index) % 7 + 1
        return DayList(weekdays=tuple((first.index + offset) % 7 for offset in range(day_count)))
    if isinstance(first, PartialDate) and isinstance(last, PartialDate):
        return DayList(date_ranges=(DateRange(first, last),))
    raise ScheduleError(f"first={first} and last={last} mix a weekday with a date")


def _parse_day(tokens: list[Token]) -> Weekday | PartialDate:
    token = tokens.pop(0) if tokens else None
    if not isinstance(token, Weekday | PartialDate):
        raise ScheduleError(f"token={token} is not a weekday or date")
    return token


def _parse_time_ranges(tokens: list[Token]) -> tuple[TimeRange, ...]:
    time_ranges = [_parse_time_range(tokens)]
    while _starts_with_time(tokens):
        time_ranges.append(_parse_time_range(tokens))
    return tuple(time_ranges)


def _parse_time_range(tokens: list[Token]) -> TimeRange:
    if tokens and isinstance(named_range := tokens[0], TimeRange):
        tokens.pop(0)
        return named_range
    start = _parse_time(tokens)
    if not _accept_keyword(tokens, Keyword.DASH):
        raise ScheduleError(f"start={start} has no end time")
    return TimeRange(start, _parse_time(tokens))


def _parse_time(tokens: list[Token]) -> time | SunTime:
    token = tokens.pop(0) if tokens else None
    if not isinstance(token, time | SunTime):
        raise ScheduleError(f"token={token} is not a time")
    return token


def _starts_with_time(tokens: list[Token]) -> bool:
    return bool(tokens) and isinstance(tokens[0], time | SunTime | TimeRange)


def _accept_keyword(tokens: list[Token], keyword: Keyword) -> bool:
    """Consume the next token if it is `keyword`, and return whether it was."""
    if not tokens or tokens[0] is not keyword:
        return False
    tokens.pop(0)
    return True


def _require_group_end(tokens: list[Token]) -> None:
    if tokens:
        raise ScheduleError(f"token={tokens[0]} follows a complete group without a comma")
