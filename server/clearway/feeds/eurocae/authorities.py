"""Reads the `zoneAuthority` member of a zone. A faulty contact never rejects a record."""

from clearway.feeds.contacts import (
    parse_email,
    parse_http_url,
    parse_lead_time_minutes,
    parse_phone,
)
from clearway.feeds.eurocae.fields import JsonObject, read_code, read_line, read_texts, wrap_in_list
from clearway.zones.enums import ContactPurpose
from clearway.zones.schemas import ZoneContact

PURPOSES_BY_CODE = {
    "AUTHORIZATION": ContactPurpose.AUTHORIZATION,
    "AUTHORISATION": ContactPurpose.AUTHORIZATION,
    "NOTIFICATION": ContactPurpose.NOTIFICATION,
    "INFORMATION": ContactPurpose.INFORMATION,
}


def read_contacts(value: object) -> list[ZoneContact]:
    """Return the distinct contacts that have more than a purpose."""
    contacts = (
        _read_contact(authority if isinstance(authority, dict) else {"name": authority})
        for authority in wrap_in_list(value)
    )
    contacts_by_json = {
        contact.model_dump_json(): contact
        for contact in contacts
        if contact.model_dump(exclude={"purpose"}, exclude_none=True)
    }
    return list(contacts_by_json.values())


def read_authority_names(value: object) -> list[str]:
    """Return the name and the service of each authority, in every language."""
    return [
        text
        for authority in wrap_in_list(value)
        if isinstance(authority, dict)
        for text in read_texts(authority.get("name")) + read_texts(authority.get("service"))
    ]


def _read_contact(authority: JsonObject) -> ZoneContact:
    return ZoneContact(
        name=read_line(authority.get("name")) or read_line(authority.get("contactname")) or None,
        service=read_line(authority.get("service")) or None,
        phone=parse_phone(read_line(authority.get("phone"))),
        email=parse_email(read_line(authority.get("email"))),
        url=parse_http_url(read_line(authority.get("siteurl"))),
        purpose=PURPOSES_BY_CODE.get(read_code(authority.get("purpose"))),
        lead_time_minutes=parse_lead_time_minutes(read_line(authority.get("intervalbefore"))),
    )
