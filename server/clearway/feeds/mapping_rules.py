"""Matches a feed's mapping rules against records as published."""

import unicodedata
from fnmatch import fnmatchcase

from clearway.feeds.config import MappingRule, RuleMatch
from clearway.feeds.records import SourceRecord
from clearway.feeds.text import collapse_whitespace
from clearway.zones.schemas import ZoneContent


def find_matching_rules(record: SourceRecord, rules: list[MappingRule]) -> list[MappingRule]:
    return [rule for rule in rules if _matches_record(rule.match, record)]


def apply_overrides(content: ZoneContent, rules: list[MappingRule]) -> ZoneContent:
    """Apply the `set` table of each rule in order, so that a later rule takes precedence."""
    for rule in rules:
        content = content.model_copy(update=rule.set.model_dump(exclude_none=True))
    return content


def _matches_record(match: RuleMatch, record: SourceRecord) -> bool:
    authorities = [
        text for contact in record.contacts for text in (contact.name, contact.service) if text
    ]
    conditions = [
        (match.identifier, [record.source_id]),
        (match.name, [record.name]),
        (match.reason, record.reasons),
        (match.authority, authorities),
        (match.message, record.messages),
    ]
    return all(
        any(_matches_pattern(value, pattern) for value in values for pattern in patterns)
        for patterns, values in conditions
        if patterns is not None
    )


def _matches_pattern(value: str, pattern: str) -> bool:
    # Published names contain brackets, which fnmatch would read as a character class.
    return fnmatchcase(_normalize_text(value), _normalize_text(pattern).replace("[", "[[]"))


def _normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", collapse_whitespace(text).casefold())
