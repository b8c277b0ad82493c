"""Reads a zone's name and rule text in each of their languages."""

from clearway.feeds.eurocae.fields import (
    JsonObject,
    get_object,
    list_languages,
    read_line,
    read_texts,
    select_default_language,
    select_language,
    wrap_in_list,
)
from clearway.feeds.text import join_distinct_paragraphs
from clearway.zones.schemas import ZoneText


def list_rule_members(record: JsonObject) -> list[object]:
    """Return the members that make up the rule text.

    Some publishers truncate `message` to the standard's 200 characters, and put its whole text and
    its translations in `extendedProperties.localizedMessages`.
    """
    extension = get_object(record, "extendedproperties")
    localized_messages = [
        item | {"text": item.get("message")}
        for item in wrap_in_list(extension.get("localizedmessages"))
        if isinstance(item, dict)
    ]
    localized_texts = [read_line(item) for item in localized_messages]
    other_messages = [
        item
        for item in wrap_in_list(record.get("message"))
        if not any(text.startswith(read_line(item)) for text in localized_texts)
    ]
    return [record.get("restrictionconditions"), other_messages, localized_messages]


def read_translations(name: object, rule_members: list[object]) -> dict[str, ZoneText]:
    name_languages = set(list_languages(name))
    rule_languages = {language for member in rule_members for language in list_languages(member)}
    return {
        language: ZoneText(
            name=read_line(select_language(name, language)) if language in name_languages else None,
            rule_text=_read_rule_text(rule_members, language)
            if language in rule_languages
            else None,
        )
        for language in sorted(name_languages | rule_languages)
    }


def _read_rule_text(rule_members: list[object], language: str) -> str:
    """Keep a member that lacks `language` in its default language, so that no rule is lost."""
    paragraphs = []
    for member in rule_members:
        if language in list_languages(member):
            paragraphs += read_texts(select_language(member, language))
        else:
            paragraphs += read_texts(select_default_language(member))
    return join_distinct_paragraphs(paragraphs)
