"""Matches a feed's mapping rules against records as published."""

import unicodedata
from fnmatch import fnmatchcase

from clearway.feeds.config import MappingRule, RuleMatch
from clearway.feeds.records import SourceRecord
from clearway.feeds.text import collapse_whitespace
from clearway.zones.schemas import ZoneContent, ZoneText


def find_matching_rules(record: SourceRecord, rules: list[MappingRule]) -> list[MappingRule]:
    return [rule for rule in rules if _matches_record(rule.match, record)]


def apply_overrides(content: ZoneContent, rules: list[MappingRule]) -> ZoneContent:
    """Apply the `set` table of each rule in order, so that a later rule takes precedence."""
    for rule in rules:
        content = content.model_copy(update=rule.set.model_dump(exclude_none=True))
        if rule.set.name:
            content = _remove_translated_names(content)
    return content


def _remove_translated_names(content: ZoneContent) -> ZoneContent:
    translations = {
        language: ZoneText(rule_text=text.rule_text)
        for language, text in content.translations.items()
        if text.rule_text
    }
    return content.model_copy(update={"translations": translations})


def _matches_record(match: RuleMatch, record: SourceRecord) -> bool:
    authorities = [
        text for contact in record.contacts for text in (contact.name, contact.service) if text
    ]
    translated_names = [text.name for text in record.translations.values() if text.name]
    texts = record.multilingual_texts
    conditions = [
        (match.identifier, [record.source_id]),
        (match.name, [record.name, *translated_names, *texts.names]),
        (match.reason, record.reasons),
        (match.authority, authorities + texts.authorities),
        (match.message, record.messages + texts.messages),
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
