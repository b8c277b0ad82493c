from datetime import date, datetime, timedelta

import pytest

from clearway.feeds.records import SunEvent
from clearway.feeds.sun import compute_event_time

ATLANTA = (-84.4, 33.8)
SARATOGA = (-122.0, 37.3)
LONDON = (-0.1278, 51.5074)
LONGYEARBYEN = (15.6, 78.2)


@pytest.mark.parametrize(
    ("position", "event", "published_time"),
    [
        # US Naval Observatory, "Sun and Moon Data for One Day".
        (ATLANTA, SunEvent.CIVIL_DAWN, "2009-09-06T06:50-04:00"),
        (ATLANTA, SunEvent.SUNRISE, "2009-09-06T07:15-04:00"),
        (ATLANTA, SunEvent.SUNSET, "2009-09-06T19:56-04:00"),
        (ATLANTA, SunEvent.CIVIL_DUSK, "2009-09-06T20:21-04:00"),
        (SARATOGA, SunEvent.CIVIL_DAWN, "2011-01-18T06:52-08:00"),
        (SARATOGA, SunEvent.SUNRISE, "2011-01-18T07:20-08:00"),
        (SARATOGA, SunEvent.SUNSET, "2011-01-18T17:17-08:00"),
        (SARATOGA, SunEvent.CIVIL_DUSK, "2011-01-18T17:46-08:00"),
        # timeanddate.com, as quoted in the tests of the astral package.
        (LONDON, SunEvent.SUNRISE, "2015-01-01T08:06Z"),
        (LONDON, SunEvent.SUNSET, "2015-01-01T16:01Z"),
    ],
)
def test_event_is_within_a_minute_of_the_published_time(position, event, published_time):
    expected_time = datetime.fromisoformat(published_time)

    event_time = compute_event_time(event, expected_time.date(), position)

    assert abs(event_time - expected_time) <= timedelta(minutes=1)


@pytest.mark.parametrize("event", SunEvent)
@pytest.mark.parametrize("day", [date(2026, 6, 21), date(2026, 12, 21)])
@pytest.mark.parametrize("position", [LONGYEARBYEN, (0, -90)])
def test_polar_day_and_polar_night_have_no_event(position, day, event):
    assert compute_event_time(event, day, position) is None
