"""Invalid and extreme values. Some are valid for some fields."""

import json
from base64 import urlsafe_b64encode
from uuid import UUID

NIL_UUID = str(UUID(int=0))
TEXTS = [
    *["", " ", "\x00", "a\x00b", "\ud800", "a\udfffb", "\ufeff", "\uffff", "\U0010ffff"],
    *["a\r\nBcc: b", "\u2028", "%", "\\", "'\"", "{0}{name}", "[", "../a", "null"],
    # Unicode normalization or case conversion lengthens these.
    *["\ufb2c" * 40, "ß" * 40, "İİ", "\ufdfa" * 40],
    *["a" * 255, "a" * 3000, "\u0661" * 6, "²", "a@\x00.org", "a@xn--.org", "é@example.org"],
]
NUMBERS = [
    *["0", "-0.0", "-1", "0.5", "5e-324", "90", "-90", "180", "-180"],
    *["NaN", "Infinity", "-Infinity", "1e308", "-1e308", "1e999", "9" * 400, "9" * 5000],
    *map(str, [2**31 - 1, 2**31, 2**63, -(2**63) - 1]),
    # The Unix times of the first and last day that Python supports.
    *["-62135596800", "253402214400"],
]
DATES = ["0000-01-01", "0001-01-01", "9999-12-31", "10000-01-01", "2026-02-30", "infinity"]
TIMES = [
    *[f"0001-01-01T00:00:00{offset}" for offset in ["Z", "+14:00", "+23:59", "-23:59"]],
    *[f"9999-12-31T23:59:59.999999{offset}" for offset in ["Z", "-12:00", "+23:59", "-23:59"]],
    # PostgreSQL accepts offsets of up to 15:59.
    *["2026-06-16T10:30:00+23:59", "2026-06-14T12:30:00-23:59"],
    *["2026-06-15T10:30:00", "2026-06-15T10:30:60Z", "0000-01-01T00:00:00Z"],
]
CURSORS = [
    urlsafe_b64encode(json.dumps(content).encode()).decode()
    for content in [
        *([time, NIL_UUID] for time in [*TIMES, 1e308, float("nan"), "\x00", None]),
        *[[], {}, None, ["2026-06-15T10:00:00Z", "\x00"]],
    ]
]
TEXTS_BY_FORMAT = {
    "date": DATES + TIMES + NUMBERS,
    "date-time": TIMES + DATES + NUMBERS,
    "uuid": [NIL_UUID, "f" * 32, f"{{{NIL_UUID}}}", f"urn:uuid:{NIL_UUID}", "\u0661" * 32],
    "integer": NUMBERS,
    "number": NUMBERS,
}
JSON_FRAGMENTS = [
    *[b"null", b"true", b"[]", b"{}", b"[null]", b'{"type": []}', b'{"\\ud800": 1}'],
    *[b'"\xff"', b'"\xed\xa0\x80"', b'"\x00"'],
    *[b"[" * depth + b"]" * depth for depth in [300, 900, 20_000]],
    b'{"a":' * 5000 + b"1" + b"}" * 5000,
    *[number.encode() for number in NUMBERS],
]

TRIANGLE = [[6.5, 50.5], [6.51, 50.5], [6.5, 50.51], [6.5, 50.5]]
AREAS = [
    {"type": "Polygon", "coordinates": rings}
    for rings in [
        *[[], [[]], [[[]]], TRIANGLE, [TRIANGLE[:3]], [TRIANGLE, []], [TRIANGLE, TRIANGLE]],
        [TRIANGLE * 1000],
        [[[*position, 0] for position in TRIANGLE]],
        [[[float("nan"), 50.5], *TRIANGLE]],
        [[[0, 0], [5e-324, 0], [0, 5e-324], [0, 0]]],
        [[[-180, 90], [180, 90], [0, 89.999], [-180, 90]]],
        [[[180, 0], [-180, 0], [179.99, 0.01], [180, 0]]],
    ]
]

HEADER_VALUES = {
    "Authorization": [b"", b"Bearer", b"Bearer \xff", b"Bearer a.b.c", b"Bearer W10.W10.W10"],
    "Content-Type": [
        *[b"", b"\xff", b"text/plain", b"application/json; charset=unknown"],
        *[b"application/x-www-form-urlencoded", b"multipart/form-data"],
        *[b"multipart/form-data; boundary=" + boundary for boundary in [b"", b"a" * 5000]],
    ],
    "Content-Length": [b"-1", b"a", b"\xb2", b"9" * 5000],
    "Content-Encoding": [b"gzip"],
    "Accept-Encoding": [b"", b"\xff", b"gzip;q=a"],
    "Host": [b"[", b"\xff"],
    "X-Request-ID": [b"\xff", b"a" * 5000],
}
CHARSETS = ["unknown", "utf-16", "hex", "idna", "unicode_escape", "undefined", "\x00"]
