import pytest

from clearway.feeds.text import convert_to_plain_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("  Call\u00a0 first.\t\r\n\r\nThen fly. ", "Call first.\nThen fly."),
        ('<p>Call <a href="/desk">the desk</a>.<BR/>Then fly.</p>', "Call the desk.\nThen fly."),
        ("Search &amp; rescue at the ch&#226;teau", "Search & rescue at the château"),
        ("<style>p { color: red }</style><!-- <b>draft</b> -->Closed", "Closed"),
        ('<span title="mass > 900 g">Closed</span>', "Closed"),
        (
            '<a href="https://example.org/?a=1&b=2">Apply</a>',
            "Apply (https://example.org/?a=1&b=2)",
        ),
        ('<a href="https://example.org">https://example.org</a>', "https://example.org"),
        ("Fi\x00eld\ud800", "Field"),
    ],
)
def test_markup_and_unstorable_characters_are_removed(text, expected_text):
    assert convert_to_plain_text(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "Free if <250 g, notify if >250 g",
        "Write to <permits@example.org>",
        "https://example.org/?zone=1&region=2",
        "Зона 🚁",
    ],
)
def test_plain_text_is_unchanged(text):
    assert convert_to_plain_text(text) == text
