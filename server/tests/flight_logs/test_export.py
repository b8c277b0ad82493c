import csv
import tempfile
from codecs import BOM_UTF8
from io import StringIO

import pytest
from sqlmodel import update

from clearway.flight_logs.enums import Deviation
from clearway.flight_logs.export import report, rows
from clearway.flight_logs.export.catalogue import CATALOGUE
from clearway.flight_logs.export.csv_file import escape_cell
from clearway.flight_logs.models import FlightLogRow
from clearway.gateways.file_storage import StorageError
from clearway.plans.snapshots import DroneSnapshot, PilotSnapshot
from clearway.translations import Language
from tests.support.flight_log_requests import create_log, export_logs
from tests.support.responses import list_field_errors


def parse_csv(response, delimiter=","):
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig")), delimiter=delimiter))


@pytest.mark.parametrize("language", Language)
def test_language_has_every_text(language):
    assert CATALOGUE[language].labels.keys() == CATALOGUE[Language.EN].labels.keys()
    assert set(CATALOGUE[language].deviations) == set(Deviation)


@pytest.mark.parametrize("text", ["=1\n+1", "+1", "-1", "@A1", "\t1", "\r1", "007", "1581E5"])
def test_interpretable_cell_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


async def test_csv_starts_with_byte_order_mark(owner):
    assert (await export_logs(owner, "csv")).content.startswith(BOM_UTF8)


@pytest.mark.parametrize(
    ("notes", "expected"),
    [('Pétange; "Süd",\nfaçade', 'Pétange; "Süd",\nfaçade'), ("=SUM(A1)", "'=SUM(A1)")],
)
async def test_csv_note_stays_one_text_cell(owner, notes, expected):
    await create_log(owner, notes=notes)

    [row] = parse_csv(await export_logs(owner, "csv"))

    assert row["Notes"] == expected


@pytest.mark.parametrize(
    "column", ["Purpose", "Drone", "Model", "Serial number", "Pilot", "Certificate"]
)
async def test_csv_escapes_formula_in_text_column(database, owner, column):
    log = await create_log(owner, purpose="=A1")
    drone = DroneSnapshot(**log["drone"] | dict.fromkeys(["name", "manufacturer", "serial"], "=A1"))
    pilot = PilotSnapshot(name="=A1", cert_no="=A1", cert_expires=None)
    async with database.create_session() as session:
        await session.exec(update(FlightLogRow).values(drone=drone, pilot=pilot))
        await session.commit()

    [row] = parse_csv(await export_logs(owner, "csv"))

    assert row[column].startswith("'=A1")


@pytest.mark.parametrize(
    ("language", "delimiter", "column", "expected"),
    [
        ("en", ",", "Flight time (min)", "30.5"),
        ("fr", ";", "Durée (min)", "30,5"),
        ("de", ";", "Flugzeit (min)", "30,5"),
    ],
)
async def test_csv_separators_follow_language(owner, language, delimiter, column, expected):
    await create_log(owner, actualEnd="2026-06-15T08:30:30Z")

    [row] = parse_csv(await export_logs(owner, "csv", language=language), delimiter)

    assert row[column] == expected


async def test_log_sent_late_exports_its_flight_time(owner):
    await create_log(owner, actualStart="2026-05-02T07:00:00Z", actualEnd="2026-05-02T07:20:00Z")

    response = await export_logs(
        owner, "csv", timeZone="Europe/Luxembourg", to="2026-06-01T00:00:00Z"
    )

    [row] = parse_csv(response)
    assert (row["Take-off"], row["Landing"]) == ("2026-05-02 09:00:00", "2026-05-02 09:20:00")


@pytest.mark.parametrize("export_format", ["csv", "html"])
async def test_org_pilot_exports_only_own_flights(owner, pilot, export_format):
    await create_log(owner, purpose="Quarry")
    await create_log(pilot, purpose="Bridge")

    text = (await export_logs(pilot, export_format)).text

    assert ("Bridge" in text, "Quarry" in text) == (True, False)


async def test_report_has_audit_details(owner):
    log = await create_log(owner, maxHeightM=130)
    query = {"timeZone": "Europe/Luxembourg", "language": "de", "to": "2026-06-30T22:00:00Z"}
    expected_texts = [
        "Sample Operator",
        (await owner.get_account())["operator"]["registrationNo"],
        "30.06.2026",
        "Europe/Luxembourg",
        "15.06.2026, 12:00 CEST",
        log["drone"]["serial"],
        "RP-1",
        "Über 120 m",
    ]

    html = (await export_logs(owner, "html", **query)).text

    assert [text for text in expected_texts if text not in html] == []


async def test_report_escapes_text(owner):
    await create_log(owner, purpose="<i>Roof</i>", notes="<i>Gusts</i>")

    html = (await export_logs(owner, "html")).text

    assert ("<i>" in html, html.count("&lt;i&gt;")) == (False, 2)


async def test_report_above_flight_limit_is_refused(monkeypatch, owner):
    monkeypatch.setattr(report, "MAX_REPORT_FLIGHT_COUNT", 0)
    await create_log(owner)

    assert list_field_errors(await export_logs(owner, "html")) == [("format", "tooManyFlights")]


async def test_unknown_time_zone_is_refused(owner):
    response = await export_logs(owner, "csv", timeZone="Europe")

    assert list_field_errors(response) == [("timeZone", "unknownTimeZone")]


async def test_report_in_abbreviated_time_zone_includes_flight_at_month_boundary(owner):
    times = {"actualStart": "2026-05-31T22:30:00Z", "actualEnd": "2026-05-31T22:50:00Z"}
    await create_log(owner, purpose="Night survey", **times)

    response = await export_logs(owner, "html", timeZone="CET")

    assert "Night survey" in response.text


async def test_csv_joins_batches_in_take_off_order(monkeypatch, owner):
    monkeypatch.setattr(rows, "BATCH_ROW_COUNT", 1)
    await create_log(owner, purpose="Bridge", actualStart="2026-06-15T08:10:00Z")
    await create_log(owner, purpose="Quarry")

    response = await export_logs(owner, "csv")

    assert [row["Purpose"] for row in parse_csv(response)] == ["Quarry", "Bridge"]


async def test_csv_fails_with_storage_error_when_file_cannot_be_written(
    monkeypatch, tmp_path, owner
):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))

    response = await export_logs(owner, "csv")

    assert response.json()["code"] == StorageError().code
