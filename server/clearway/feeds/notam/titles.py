"""Builds a NOTAM's title in each of the app's languages."""

import re
from typing import NamedTuple

from clearway.feeds.notam.subjects import RESTRICTING_SUBJECTS
from clearway.feeds.text import collapse_whitespace
from clearway.zones.enums import NotamSubject


class Titles(NamedTuple):
    en: str
    fr: str
    de: str


TITLES_BY_SUBJECT = {
    NotamSubject.PROHIBITED_AREA: Titles("Prohibited area", "Zone interdite", "Sperrgebiet"),
    NotamSubject.RESTRICTED_AREA: Titles(
        "Restricted area", "Zone réglementée", "Flugbeschränkungsgebiet"
    ),
    NotamSubject.DANGER_AREA: Titles("Danger area", "Zone dangereuse", "Gefahrengebiet"),
    NotamSubject.AIRSPACE_RESERVATION: Titles(
        "Reserved airspace", "Espace aérien réservé", "Reservierter Luftraum"
    ),
    NotamSubject.DEACTIVATION: Titles(
        "Deactivation notice", "Avis de désactivation", "Deaktivierung"
    ),
    NotamSubject.SUPPLEMENT: Titles(
        "Airspace notice", "Avis sur l’espace aérien", "Luftraumhinweis"
    ),
    NotamSubject.AIR_DISPLAY: Titles("Display flying", "Démonstration aérienne", "Flugvorführung"),
    NotamSubject.BALLOONS: Titles(
        "Balloons or kites", "Ballons ou cerfs-volants", "Ballone oder Drachen"
    ),
    NotamSubject.PARACHUTING: Titles("Parachuting", "Parachutage", "Fallschirmsprünge"),
    NotamSubject.FIRING: Titles("Live firing", "Tirs réels", "Schießbetrieb"),
    NotamSubject.FIREWORKS: Titles("Fireworks", "Feu d’artifice", "Feuerwerk"),
    NotamSubject.BLASTING: Titles("Blasting", "Tirs d’explosifs", "Sprengarbeiten"),
    NotamSubject.UNMANNED_AIRCRAFT: Titles(
        "Drone or model flying", "Drones ou aéromodèles", "Drohnen- oder Modellflug"
    ),
    NotamSubject.GLIDING: Titles(
        "Gliding or paragliding", "Vol à voile ou parapente", "Segel- oder Gleitschirmflug"
    ),
    NotamSubject.EXERCISES: Titles("Exercises", "Exercices", "Übungen"),
    NotamSubject.AERIAL_WORK: Titles("Aerial work", "Travail aérien", "Arbeitsflüge"),
    NotamSubject.OBSTACLE: Titles("Obstacle", "Obstacle", "Hindernis"),
    NotamSubject.OTHER_WARNING: Titles(
        "Airspace warning", "Avertissement de navigation", "Navigationswarnung"
    ),
}

# A designator later in the text, or in a warning, usually refers to a neighbouring area.
MAX_DESIGNATOR_INDEX = 70
RESERVED_AREA_PREFIX = r"(?:TRA|TSA|CBA)"
# A FIR can span two countries, so any nationality letters count at the start or after "AREA".
INTRODUCED_PREFIX = r"(?:^|(?<=AREA )|(?<=AREAS ))(?:[A-Z]{2}-?)?[PRD]"
DESIGNATOR_NUMBER = r"[ -]?\d{1,4}(?!NM|KM|M\b|FT)(?:[A-Z]{1,2}\d?)?\b(?![.,]\d)"
QUOTED_NAME = r"(?<!\w)'(?P<name>\w[^']{3,40})'"


def build_titles(subject: NotamSubject, suffix: str) -> Titles:
    return Titles(*(f"{title} {suffix}" for title in TITLES_BY_SUBJECT[subject]))


def find_designator(subject: NotamSubject, item_e: str, fir: str) -> str | None:
    """Return the designator (such as ED-R12A) or else the quoted name of the NOTAM's area."""
    if subject not in RESTRICTING_SUBJECTS and subject is not NotamSubject.DEACTIVATION:
        return None
    text = collapse_whitespace(item_e).upper()
    prefix = rf"{fir[:2]}[ -]?(?:[PRD]|{RESERVED_AREA_PREFIX})|{RESERVED_AREA_PREFIX}"
    designator = rf"\b(?:{prefix}|{INTRODUCED_PREFIX}){DESIGNATOR_NUMBER}"
    for pattern in (rf"(?P<name>{designator})", QUOTED_NAME):
        match = re.search(pattern, text)
        if match and match.start() <= MAX_DESIGNATOR_INDEX:
            return match["name"].strip()
    return None
