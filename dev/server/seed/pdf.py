"""A one-page A4 PDF with a title and labelled values, in the standard Helvetica fonts."""

from collections.abc import Mapping

MARGIN_PT = 56
FIRST_FIELD_Y_PT = 640
FIELD_HEIGHT_PT = 72

_NAVY = "0.06 0.12 0.23"
_GREY = "0.4 0.45 0.5"
_WHITE = "1 1 1"
_STATIC_OBJECTS = (
    b"<< /Type /Catalog /Pages 2 0 R >>",
    b"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    b"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 6 0 R"
    b" /Resources << /Font << /Regular 4 0 R /Bold 5 0 R >> >> >>",
    b"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
    b"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold /Encoding /WinAnsiEncoding >>",
)


def render_pdf(title: str, fields: Mapping[str, str]) -> bytes:
    operations = [
        f"{_NAVY} rg 0 702 595 140 re f",
        _format_text(title, "/Bold 32", _WHITE, y_pt=756),
        _format_text("Sample document without legal validity.", "/Regular 16", _GREY, y_pt=64),
    ]
    for index, (label, value) in enumerate(fields.items()):
        y_pt = FIRST_FIELD_Y_PT - index * FIELD_HEIGHT_PT
        operations.append(_format_text(label.upper(), "/Regular 14", _GREY, y_pt=y_pt))
        operations.append(_format_text(value, "/Bold 22", _NAVY, y_pt=y_pt - 28))

    content = "\n".join(operations).encode("cp1252")
    content_object = b"<< /Length %d >>\nstream\n%s\nendstream" % (len(content), content)
    return _serialize_objects([*_STATIC_OBJECTS, content_object])


def _format_text(text: str, font: str, color: str, *, y_pt: int) -> str:
    escaped_text = text.replace("\\", "\\\\").replace("(", "\\(").replace(")", "\\)")
    return f"BT {font} Tf {color} rg {MARGIN_PT} {y_pt} Td ({escaped_text}) Tj ET"


def _serialize_objects(objects: list[bytes]) -> bytes:
    entry_count = len(objects) + 1
    body = b"%PDF-1.4\n"
    cross_references = b"xref\n0 %d\n0000000000 65535 f \n" % entry_count
    for object_number, pdf_object in enumerate(objects, start=1):
        cross_references += b"%010d 00000 n \n" % len(body)
        body += b"%d 0 obj\n%s\nendobj\n" % (object_number, pdf_object)
    trailer = b"trailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n" % (entry_count, len(body))
    return body + cross_references + trailer + b"%%EOF\n"
