"""Property tests: a damaged bulletin gives valid zones, rejected records or a FeedError."""

from hypothesis import given, seed
from hypothesis import strategies as st

from clearway.feeds.errors import FeedError
from tests.feeds.notam.bulletins import TRIANGLE, create_notam, parse_content
from tests.feeds.test_damaged_input import PROPERTY_SETTINGS, is_storable

INTACT_NOTAM = f"{create_notam('B0900/26 NOTAMN')}\n\n".encode()
NOTAMS = [
    create_notam(schedule="MON-FRI SR-SS EXC JUN 15", end="2606301600 EST"),
    f"({create_notam('A0002/26 NOTAMR A0001/26', text=TRIANGLE)})",
    create_notam("A0003/26 NOTAMN PART 1 OF 1", text="AREA 'OAK WOOD' ACTIVE", limits=None),
]
FRAGMENTS = [*"09()/-., \n\x00ßİ٣²", "<7>", " Q) ", " E) ", " G) ", "9999", "PERM", "PART 0 OF 0"]


@st.composite
def draw_damaged_notam(draw):
    content = draw(st.sampled_from(NOTAMS)).encode()
    for _ in range(draw(st.integers(1, 3))):
        start = draw(st.integers(0, len(content)))
        fragment = draw(st.sampled_from(FRAGMENTS).map(str.encode) | st.binary(max_size=3))
        content = content[:start] + fragment + content[start + draw(st.integers(0, 9)) :]
    return content


def parse_zones_unless_unusable(content):
    try:
        return parse_content(content).zones
    except FeedError:
        return []


@seed(8126)
@PROPERTY_SETTINGS
@given(draw_damaged_notam())
def test_damaged_notam_gives_storable_zones_or_a_feed_error(content):
    assert all(map(is_storable, parse_zones_unless_unusable(content)))


@seed(8126)
@PROPERTY_SETTINGS
@given(draw_damaged_notam())
def test_damaged_notam_does_not_change_the_volume_of_the_preceding_one(content):
    zone = parse_content(INTACT_NOTAM + content + b"\nNNNN\n").zones[0]

    assert zone.content.volumes == parse_content(INTACT_NOTAM).zones[0].content.volumes
