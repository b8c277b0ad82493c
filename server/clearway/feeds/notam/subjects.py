"""Derives a NOTAM's subject and default restriction from its Q code (ICAO Doc 8400)."""

import re

from clearway.feeds.notam.coordinates import METRES_PER_NAUTICAL_MILE
from clearway.feeds.notam.items import Notam
from clearway.feeds.notam.q_line import QLine
from clearway.feeds.text import collapse_whitespace
from clearway.zones.enums import NotamSubject, Restriction

SUBJECT_CODES = {
    NotamSubject.PROHIBITED_AREA: ["RP"],
    NotamSubject.RESTRICTED_AREA: ["RO", "RR", "RT"],
    NotamSubject.DANGER_AREA: ["RD"],
    NotamSubject.AIRSPACE_RESERVATION: ["RA", "RM"],
    NotamSubject.AIR_DISPLAY: ["WA", "WB", "WT", "WV"],
    NotamSubject.BALLOONS: ["WC", "WL"],
    NotamSubject.PARACHUTING: ["WP"],
    NotamSubject.FIRING: ["WM"],
    NotamSubject.BLASTING: ["WD", "WH"],
    NotamSubject.UNMANNED_AIRCRAFT: ["WU", "WZ"],
    NotamSubject.GLIDING: ["WG"],
    NotamSubject.EXERCISES: ["WE", "WF"],
    NotamSubject.AERIAL_WORK: ["WJ", "WY"],
    NotamSubject.OBSTACLE: ["OB"],
}
SUBJECTS_BY_CODE = {code: subject for subject, codes in SUBJECT_CODES.items() for code in codes}
RESTRICTING_SUBJECTS = {
    NotamSubject.PROHIBITED_AREA,
    NotamSubject.RESTRICTED_AREA,
    NotamSubject.DANGER_AREA,
    NotamSubject.AIRSPACE_RESERVATION,
}
TEMPORARY_RESTRICTED_AREA_CODE = "RT"
OVERFLYING_CODE = "RO"
PLAIN_LANGUAGE_CODE = "XX"
TRIGGER_CODE = "TT"
# First letters of the subjects that are facilities, equipment, procedures, services or checklists.
NON_AIRSPACE_SUBJECT_GROUPS = "CFGIKLMNPS"
NON_AIRSPACE_SUBJECT_CODES = {"OA", "OE", "OL", "OR"}
# A control zone or an aerodrome traffic zone that is activated or installed.
NEW_CONTROL_ZONE_CODES = {"QACCA", "QACCS", "QAZCA", "QAZCS"}
# Completely withdrawn, completed, deactivated and cancelled.
DEACTIVATION_CODES = {"AW", "CC", "CD", "CN"}
MAX_RESTRICTING_TRIGGER_RADIUS_M = 5 * METRES_PER_NAUTICAL_MILE

UNMANNED_AIRCRAFT_WORDING = r"\b(?:UAS|UAV|RPAS|DRONES?|UNMANNED)\b"
# Offices also publish flight bans as plain language or under airspace organization (QA...).
FLIGHT_BAN_WORDING = (
    r"\bAIRSPACE (?:IS )?(?:CLSD|CLOSED)\b"
    rf"|(?:{UNMANNED_AIRCRAFT_WORDING}|\bALL (?:FLIGHTS|FLTS?)\b)[^.]{{0,80}}"
    r"\b(?:PROHIBITED|FORBIDDEN|NOT (?:ALLOWED|PERMITTED))\b"
)
SUBJECTS_BY_WORDING = {
    r"\bPROHIBITED AREA": NotamSubject.PROHIBITED_AREA,
    r"\bRESTRICTED AREA": NotamSubject.RESTRICTED_AREA,
    r"\bDANGER AREA": NotamSubject.DANGER_AREA,
    FLIGHT_BAN_WORDING: NotamSubject.RESTRICTED_AREA,
    UNMANNED_AIRCRAFT_WORDING: NotamSubject.UNMANNED_AIRCRAFT,
}
PLAIN_DEACTIVATION = re.compile(r"[^.]* (?<!NOT )(?<!BE )DEACTIVATED\.?")
PARTIAL_DEACTIVATION = re.compile(
    r"(?<!NOT )(?<!NO LONGER )(?<!DE-)\b(?:ACT|ACTIVE|ACTIVATED|REMAINS? IN FORCE|REPLACED BY)\b"
    r"|\b(?:PARTLY|PARTIALLY|EXC|EXCEPT|ABOVE|BELOW|BLW)\b"
)
SUPPLEMENT = re.compile(
    r"\b(SUP|AMDT)(?:PLEMENT)?(?: AIP| NR\.?)? ?((?:[IV]FR )?[A-Z]?\d{1,4}/\d{2,4})\b"
)


def find_subject(notam: Notam) -> NotamSubject | None:
    """Return None for a NOTAM that does not concern airspace."""
    text = collapse_whitespace(notam.item_e).upper()
    subject = _find_coded_subject(notam.q_line, text)
    if subject is None:
        return None
    if _is_deactivation(notam.q_line, text):
        return NotamSubject.DEACTIVATION
    # Temporary prohibited areas, fireworks and paragliding have no code of their own.
    if notam.q_line.subject_code == OVERFLYING_CODE and "TEMPORARY PROHIBITED AREA" in text:
        return NotamSubject.PROHIBITED_AREA
    if subject not in RESTRICTING_SUBJECTS and "FIREWORK" in text:
        return NotamSubject.FIREWORKS
    if subject is NotamSubject.PARACHUTING and re.search(r"(?:PARA|HANG)[ -]?GLID", text):
        return NotamSubject.GLIDING
    return subject


def can_concern_airspace(q_line: QLine) -> bool:
    """Return False only if `find_subject` finds no subject, whatever item E says."""
    code = q_line.subject_code
    is_other_subject = code[0] in NON_AIRSPACE_SUBJECT_GROUPS or code in NON_AIRSPACE_SUBJECT_CODES
    return not is_other_subject or "W" in q_line.scope


def is_large_trigger(notam: Notam) -> bool:
    """Return whether `notam` announces a supplement with a Q-line circle over 5 NM."""
    q_line = notam.q_line
    is_trigger = q_line.condition_code == TRIGGER_CODE or notam.item_e.upper().startswith(
        "TRIGGER NOTAM"
    )
    radius_m = q_line.circle.radius_m if q_line.circle else 0
    return is_trigger and radius_m > MAX_RESTRICTING_TRIGGER_RADIUS_M


def get_restriction(subject: NotamSubject, q_line: QLine) -> Restriction:
    if subject not in RESTRICTING_SUBJECTS:
        return Restriction.INFO
    is_temporary_restricted_area = q_line.subject_code == TEMPORARY_RESTRICTED_AREA_CODE
    if subject is NotamSubject.PROHIBITED_AREA or is_temporary_restricted_area:
        return Restriction.PROHIBITED
    return Restriction.APPROVAL_REQUIRED


def find_supplement_reference(item_e: str) -> str | None:
    match = SUPPLEMENT.search(collapse_whitespace(item_e).upper())
    return f"AIP {match[1]} {match[2]}" if match else None


def _find_coded_subject(q_line: QLine, text: str) -> NotamSubject | None:
    if q_line.subject_code in SUBJECTS_BY_CODE:
        return SUBJECTS_BY_CODE[q_line.subject_code]
    if q_line.subject_code.startswith("R") or q_line.code in NEW_CONTROL_ZONE_CODES:
        return NotamSubject.RESTRICTED_AREA
    if q_line.subject_code.startswith("A") and re.search(FLIGHT_BAN_WORDING, text):
        return NotamSubject.RESTRICTED_AREA
    if q_line.subject_code == PLAIN_LANGUAGE_CODE:
        for wording, subject in SUBJECTS_BY_WORDING.items():
            if re.search(wording, text):
                return subject
    if q_line.subject_code.startswith("W") or "W" in q_line.scope:
        return NotamSubject.OTHER_WARNING
    return None


def _is_deactivation(q_line: QLine, text: str) -> bool:
    if PARTIAL_DEACTIVATION.search(text):
        return False
    if q_line.condition_code == PLAIN_LANGUAGE_CODE:
        return bool(PLAIN_DEACTIVATION.fullmatch(text))
    return q_line.condition_code in DEACTIVATION_CODES
