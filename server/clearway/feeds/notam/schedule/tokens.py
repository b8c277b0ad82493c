"""Splits item D into typed tokens."""

import re
from dataclasses import dataclass
from datetime import UTC, time
from enum import Enum, auto

from clearway.feeds.notam.schedule.syntax import (
    END_OF_DAY,
    UTC_MIDNIGHT,
    PartialDate,
    ScheduleError,
    TimeRange,
    Weekday,
)
from clearway.feeds.records import SunEvent, SunTime


class Keyword(Enum):
    COMMA = auto()
    DAILY = auto()
    DASH = auto()
    EXCEPT = auto()


@dataclass(frozen=True)
class Month:
    number: int


Token = Keyword | Month | PartialDate | SunTime | TimeRange | Weekday | time

WEEKDAY_NAMES = ("MON", "TUE", "WED", "THU", "FRI", "SAT", "SUN")
MONTH_NAMES = ("JAN", "FEB", "MAR", "APR", "MAY", "JUN", "JUL", "AUG", "SEP", "OCT", "NOV", "DEC")
SUNRISE = SunTime(SunEvent.SUNRISE)
SUNSET = SunTime(SunEvent.SUNSET)
# HOL is absent on purpose: a NOTAM does not say which dates are public holidays.
TOKENS_BY_WORD: dict[str, Token] = {
    ",": Keyword.COMMA,
    "-": Keyword.DASH,
    "DAILY": Keyword.DAILY,
    "DLY": Keyword.DAILY,
    "EXC": Keyword.EXCEPT,
    "EXCEPT": Keyword.EXCEPT,
    "SR": SUNRISE,
    "SS": SUNSET,
    "H24": TimeRange(UTC_MIDNIGHT, END_OF_DAY),
    "HJ": TimeRange(SUNRISE, SUNSET),
    "HN": TimeRange(SUNSET, SUNRISE),
    **{name: Weekday(index) for index, name in enumerate(WEEKDAY_NAMES)},
    **{name: Month(number) for number, name in enumerate(MONTH_NAMES, start=1)},
}
OPTIONAL_PREFIXES = ("AND", "EVERY")
OFFSET_SIGNS = {"PLUS": 1, "MINUS": -1}
MAX_SUN_OFFSET_MIN = 180
WORD_PATTERN = re.compile(r"H24\b|[A-Z]+|[0-9]+|\S")


def tokenize_schedule(item_d: str) -> list[Token]:
    words = WORD_PATTERN.findall(item_d.upper().strip().removesuffix("."))
    tokens = []
    while words:
        tokens.append(_pop_token(words))
    return tokens


def _pop_token(words: list[str]) -> Token:
    word = words.pop(0)
    if word in OPTIONAL_PREFIXES and words:
        word = words.pop(0)
    token = _parse_word(word)
    if isinstance(token, SunTime) and words and words[0] in OFFSET_SIGNS:
        return SunTime(token.event, _pop_offset_min(words))
    return token


def _parse_word(word: str) -> Token:
    if word in TOKENS_BY_WORD:
        return TOKENS_BY_WORD[word]
    if word.isdecimal() and len(word) == 4:
        return _parse_clock_time(word)
    if word.isdecimal() and len(word) <= 2 and 1 <= int(word) <= 31:
        return PartialDate(day=int(word))
    raise ScheduleError(f"word={word!r} is unknown")


def _parse_clock_time(word: str) -> time:
    if word == "2400":
        return END_OF_DAY
    hour, minute = int(word[:2]), int(word[2:])
    if hour > 23 or minute > 59:
        raise ScheduleError(f"word={word!r} is not a time of day")
    return time(hour, minute, tzinfo=UTC)


def _pop_offset_min(words: list[str]) -> int:
    """Consume an offset such as "MINUS30" or "PLUS 15 MIN"."""
    sign = OFFSET_SIGNS[words.pop(0)]
    digits = words.pop(0) if words else ""
    if not digits.isdecimal() or len(digits) > 3 or int(digits) > MAX_SUN_OFFSET_MIN:
        raise ScheduleError(f"offset={digits!r} is not 0 to {MAX_SUN_OFFSET_MIN} minutes")
    if words and words[0] == "MIN":
        words.pop(0)
    return sign * int(digits)
