from datetime import UTC, date, datetime, time, timedelta

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from clearway.feeds.notam.schedule.parser import parse_schedule
from clearway.feeds.notam.schedule.tokens import TOKENS_BY_WORD

SCHEDULES = [
    "FEB 26-29 MAR 02 0700-0900 2100-0300, 05 H24",
    "TUE-SAT SR MINUS20-SS PLUS45 EXC MAR 01",
    "27 0700-03 1900 EXC SUN",
    "SAT 1700-TUE 0400, THU HN",
    "27 FEB-04 MAR 1800-2400",
]
FRAGMENTS = st.text(max_size=3) | st.sampled_from([*TOKENS_BY_WORD, *"0123456789 "])


@st.composite
def draw_damaged_schedule(draw):
    text = draw(st.sampled_from(SCHEDULES))
    for fragment in draw(st.lists(FRAGMENTS, min_size=1, max_size=3)):
        index = draw(st.integers(0, len(text)))
        text = text[:index] + fragment + text[index + draw(st.integers(0, 6)) :]
    return text


@seed(15)
@settings(max_examples=500, deadline=None, database=None)
@given(
    item_d=draw_damaged_schedule(),
    start_date=st.dates(date(2028, 2, 1), date(2028, 3, 10)),
    duration=st.none() | st.timedeltas(timedelta(days=-5), timedelta(days=400)),
)
def test_damaged_schedule_gives_periods_or_none(item_d, start_date, duration):
    valid_from = datetime.combine(start_date, time(6), UTC)
    valid_to = None if duration is None else valid_from + duration

    periods = parse_schedule(item_d, valid_from=valid_from, valid_to=valid_to)

    assert periods is None or len(periods) > 0
