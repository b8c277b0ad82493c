from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field

from clearway.geojson import Polygon
from clearway.schemas import ApiModel
from clearway.zones.enums import (
    ContactPurpose,
    FeedDefect,
    HeightReference,
    HeightUnit,
    NotamSubject,
    Restriction,
    ZoneKind,
)


class TimeInterval(ApiModel):
    """The half-open interval [start, end)."""

    start: AwareDatetime
    end: AwareDatetime


class PublishedLimit(ApiModel):
    """A vertical limit in the publisher's unit and reference."""

    value: float
    unit: HeightUnit
    reference: HeightReference


class Volume(ApiModel):
    geometry: Polygon
    lower_m: float = Field(description="Floor above ground; an estimate for a sea-level limit.")
    upper_m: float | None = Field(description="Ceiling above ground; null means unlimited.")
    published_lower: PublishedLimit
    published_upper: PublishedLimit | None


class ZoneContact(ApiModel):
    name: str | None
    service: str | None
    phone: str | None
    email: str | None
    url: str | None = Field(description="An http or https URL.")
    purpose: ContactPurpose | None
    lead_time_minutes: int | None = Field(description="Minimum time from contact to flight.")


class ZoneName(ApiModel):
    """A zone's name in one language. It is null when not published in that language."""

    # A field of this type drops the other texts of a `ZoneText`.
    model_config = ConfigDict(revalidate_instances="subclass-instances")

    name: str | None = None


class ZoneText(ZoneName):
    """A zone's texts in one language. A text that is not available in it is null."""

    rule_text: str | None = None
    schedule: str | None = None


class NotamDetail(ApiModel):
    number: str
    subject: NotamSubject
    original_text: str
    is_approximate: bool = Field(description="True when the geometry is the Q line's circle.")
    is_end_estimated: bool = Field(description="True when it is in force until withdrawn.")
    estimated_end: AwareDatetime | None
    is_schedule_understood: bool = Field(description="False when item D counts as always active.")
    supplement_reference: str | None


class ZoneContent(ApiModel):
    """A zone as normalized from its feed, before it is stored."""

    source_id: str = Field(description="The published identifier. A feed may repeat it.")
    kind: ZoneKind
    name: str
    restriction: Restriction
    rule_text: str
    ats_coordination: bool
    heliport_clearance: bool
    volumes: list[Volume]
    valid_from: AwareDatetime | None
    valid_to: AwareDatetime | None
    schedule: str | None = Field(description="The published schedule, for display only.")
    inactive_intervals: list[TimeInterval] = Field(
        description="Sorted intervals that neither overlap nor touch. "
        "The zone is active at every other time from validFrom to validTo."
    )
    contacts: list[ZoneContact]
    translations: dict[str, ZoneText] = Field(
        default_factory=dict,
        description="Texts by two-letter language code. `name` and `ruleText` are English "
        "where it is published, and otherwise in the first published language.",
    )
    notam: NotamDetail | None = None


class Zone(ZoneContent):
    id: UUID
    revision: int = Field(description="The zone revision that last wrote this zone.")
    critical: bool
    updated_at: AwareDatetime


class ZoneDelta(ApiModel):
    cursor: str = Field(description="Opaque value for `since` in the next request.")
    reset: bool = Field(description="True when `zones` replaces the client's whole cache.")
    zones: list[Zone]
    removed_ids: list[UUID]
    data_as_of: AwareDatetime | None = Field(
        description="The oldest last successful ingestion among the feeds; "
        "null until every feed has had one, and while no feed has a zone."
    )
    feed_defect: FeedDefect | None = Field(
        description="`expiredZones` when over 80% of a feed's restricting zones have expired; "
        "otherwise `unreadableZones` when a zone is missing because its record was rejected."
    )
