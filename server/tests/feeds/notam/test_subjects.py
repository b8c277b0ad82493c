import pytest

from tests.feeds.notam.bulletins import CIRCLE, parse_zone

TRIGGER_TEXT = "TRIGGER NOTAM - AIRAC AIP SUP\n007/26. NEW TRAINING AREA."


@pytest.mark.parametrize(
    ("code", "expected_restriction"),
    [
        ("QRPCA", "prohibited"),
        ("QRTCA", "prohibited"),
        ("QRRCA", "approvalRequired"),
        ("QRDCA", "approvalRequired"),
        ("QRALW", "approvalRequired"),
        ("QRMCA", "approvalRequired"),
        ("QROLP", "approvalRequired"),
        ("QACCA", "approvalRequired"),
        ("QWULW", "info"),
        ("QWWLW", "info"),
        ("QOBCE", "info"),
    ],
)
def test_q_code_gives_the_default_restriction(code, expected_restriction):
    assert parse_zone(code=code).restriction == expected_restriction


@pytest.mark.parametrize("code", ["QROLP", "QXXXX"])
def test_prohibited_area_without_its_own_code_is_prohibited(code):
    zone = parse_zone(code=code, text=f"TEMPORARY PROHIBITED AREA {CIRCLE}")

    assert zone.restriction == "prohibited"


@pytest.mark.parametrize("code", ["QRPCA", "QRTCA"])
def test_approximate_area_is_at_most_approval_required(code):
    assert parse_zone(code=code, text="AREA ACTIVE").restriction == "approvalRequired"


@pytest.mark.parametrize(
    ("code", "text"),
    [
        ("QRRCD", "ELR92 DEACTIVATED"),
        ("QRTCD", "ELR92 NOT ACTIVE"),
        ("QRPAW", "ELP3 WITHDRAWN"),
        ("QRRXX", "ELR92 DEACTIVATED."),
    ],
)
def test_deactivation_restricts_nothing(code, text):
    assert parse_zone(code=code, text=text).restriction == "info"


@pytest.mark.parametrize(
    ("code", "text"),
    [
        ("QRRCD", "ELR92A DEACTIVATED, ELR92B ACTIVE"),
        ("QRRCD", "ELR92 DEACTIVATED ABOVE FL050"),
        ("QRRCD", "ELR92A DEACTIVATED. ELR92B REMAINS IN FORCE"),
        ("QRRAW", "ELR92 WITHDRAWN AND REPLACED BY ELR93"),
        ("QRRXX", "ELR92 MAY BE DEACTIVATED"),
    ],
)
def test_partial_deactivation_still_restricts(code, text):
    assert parse_zone(code=code, text=text).restriction == "approvalRequired"


@pytest.mark.parametrize(
    ("radius", "text", "expected_restriction"),
    [
        ("005", TRIGGER_TEXT, "approvalRequired"),
        ("006", TRIGGER_TEXT, "info"),
        ("181", TRIGGER_TEXT, "info"),
        ("006", f"{TRIGGER_TEXT} {CIRCLE}", "prohibited"),
    ],
)
def test_trigger_with_only_a_circle_over_5_nm_is_information(radius, text, expected_restriction):
    zone = parse_zone(code="QRTTT", q_circle=f"4945N00606E{radius}", text=text)

    assert zone.restriction == expected_restriction


def test_large_trigger_is_shown_with_its_supplement():
    zone = parse_zone(code="QRTTT", q_circle="4945N00606E020", text=TRIGGER_TEXT)

    assert zone.name == "Airspace notice AIP SUP 007/26"
    assert zone.notam.supplement_reference == "AIP SUP 007/26"


@pytest.mark.parametrize(
    ("code", "text", "expected_name"),
    [
        ("QRRCA", "EB-R 99A ACTIVE", "Restricted area EB-R 99A"),
        ("QRDCA", "DANGER AREA ELD91 ACTIVE", "Danger area ELD91"),
        ("QRACA", "TSA99B ACTIVE", "Reserved airspace TSA99B"),
        ("QRTCA", "AREA 'OAK WOOD' ACTIVE", "Restricted area OAK WOOD"),
        ("QRTCA", f"TRA {CIRCLE}", "Restricted area A0001/26"),
        ("QWPLW", "JUMPS NEAR EBR99", "Parachuting A0001/26"),
        ("QWMLW", "FIREWORKS", "Fireworks A0001/26"),
    ],
)
def test_title_has_the_designator_or_else_the_number(code, text, expected_name):
    assert parse_zone(code=code, text=text).name == expected_name


def test_title_is_translated():
    translations = parse_zone(code="QRDCA", text="ELD91 ACTIVE").translations

    assert translations["fr"].name == "Zone dangereuse ELD91"
    assert translations["de"].name == "Gefahrengebiet ELD91"


@pytest.mark.parametrize("code", ["QAFXX", "QACLP", "QXXXX"])
@pytest.mark.parametrize(
    "text", ["UAS FLIGHTS ARE PROHIBITED", "AIRSPACE CLSD", "ALL FLT ARE FORBIDDEN"]
)
def test_flight_ban_without_a_restriction_code_needs_approval(code, text):
    assert parse_zone(code=code, text=f"{text} WI {CIRCLE}").restriction == "approvalRequired"
