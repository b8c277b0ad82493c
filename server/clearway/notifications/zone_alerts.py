"""The `zoneCritical` notifications of one revision, for plans and saved sites together."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from clearway.checks.airspace import MatchedZone, get_zone_sort_key
from clearway.checks.schemas import ZoneSummary
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice


@dataclass(frozen=True)
class AlertSubject:
    """The plan or the saved site that a zone affects."""

    type: Literal[NotificationTargetType.PLAN, NotificationTargetType.SITE]
    id: UUID
    name: str
    user_ids: Collection[UUID]


@dataclass(frozen=True)
class ZoneAlert:
    subject: AlertSubject
    zone: MatchedZone
    is_lifted: bool


def create_zone_notices(alerts: Iterable[ZoneAlert]) -> list[Notice]:
    """Return one notice per user, for the strictest zone.

    A lifted zone ranks last, and the order of `alerts` breaks a tie.
    """
    alerts_by_user_id: dict[UUID, ZoneAlert] = {}
    for alert in sorted(alerts, key=lambda alert: (alert.is_lifted, get_zone_sort_key(alert.zone))):
        for user_id in alert.subject.user_ids:
            alerts_by_user_id.setdefault(user_id, alert)
    return [_create_notice(user_id, alert) for user_id, alert in alerts_by_user_id.items()]


def create_zone_name_parameters(zone: MatchedZone | ZoneSummary) -> dict[str, str]:
    return {"zone_name": zone.name} | {
        f"{language}:zone_name": text.name
        for language, text in zone.translations.items()
        if text.name
    }


def _create_notice(user_id: UUID, alert: ZoneAlert) -> Notice:
    subject = alert.subject
    if subject.type == NotificationTargetType.SITE:
        template = "site_zone_lifted" if alert.is_lifted else "site_zone_changed"
        parameters = {"site_name": subject.name}
    else:
        template = "zone_lifted" if alert.is_lifted else "zone_changed"
        parameters = {"purpose": subject.name}
    return Notice(
        user_ids={user_id},
        kind=NotificationKind.ZONE_CRITICAL,
        template=template,
        parameters=create_zone_name_parameters(alert.zone) | parameters,
        # A lifted zone may no longer exist.
        target_type=subject.type if alert.is_lifted else NotificationTargetType.ZONE,
        target_id=subject.id if alert.is_lifted else alert.zone.id,
    )
