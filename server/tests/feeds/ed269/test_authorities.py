import pytest

from tests.feeds.builders import parse_zone
from tests.support.factories import create_record


def parse_contacts(*authorities):
    return parse_zone(create_record(zoneAuthority=authorities)).contacts


def parse_contact(**members):
    [contact] = parse_contacts({"name": "Permit desk"} | members)
    return contact


def test_contact_has_every_published_detail():
    contact = parse_contact(
        service="Duty officer",
        phone=" +352 00 00 00 ",
        email="desk@example.org",
        siteUrl="https://example.org/permits",
        purpose="Authorisation",
        intervalBefore="PT2H",
    )

    assert dict(contact) == {
        "name": "Permit desk",
        "service": "Duty officer",
        "phone": "+352 00 00 00",
        "email": "desk@example.org",
        "url": "https://example.org/permits",
        "purpose": "authorization",
        "lead_time_minutes": 120,
    }


def test_blank_and_placeholder_details_are_null():
    contact = parse_contact(service=" ", phone="n/a", email="-", siteURL="", purpose="")

    assert contact.model_dump(exclude_none=True) == {"name": "Permit desk"}


def test_empty_and_repeated_contacts_are_omitted():
    contacts = parse_contacts({"purpose": "INFORMATION"}, {"name": "Desk"}, None, {"name": "Desk"})

    assert [contact.name for contact in contacts] == ["Desk"]


def test_contact_name_replaces_a_missing_authority_name():
    assert parse_contact(name="", contactName="Duty officer").name == "Duty officer"


@pytest.mark.parametrize("email", ["a@example.org; b@example.org", "mailto:a@example.org"])
def test_email_is_the_first_address(email):
    assert parse_contact(email=email).email == "a@example.org"


@pytest.mark.parametrize(
    ("site_url", "expected_url"),
    [
        ("HTTP://example.org/Form?a=1&region=2", "http://example.org/Form?a=1&region=2"),
        ("https://example.org/a; https://example.org/b", "https://example.org/a"),
        ("www.example.org/permits", "https://www.example.org/permits"),
        ("javascript:alert(1)", None),
        ("ftp://example.org", None),
        ("desk@example.org", None),
        ("https://", None),
    ],
)
def test_url_is_http_or_null(site_url, expected_url):
    assert parse_contact(siteURL=site_url).url == expected_url


@pytest.mark.parametrize(
    ("interval_before", "expected_minutes"),
    [("PT15M", 15), ("P02DT12H", 3600), ("p1w", 10_080), ("P0D", None), ("soon", None), (5, None)],
)
def test_lead_time_is_read_from_an_iso_duration(interval_before, expected_minutes):
    assert parse_contact(intervalBefore=interval_before).lead_time_minutes == expected_minutes
