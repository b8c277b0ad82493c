"""The critical zone changes of one revision that affect plans."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from clearway.notifications.enums import NotificationTargetType
from clearway.notifications.zone_alerts import AlertSubject, ZoneAlert
from clearway.plans.models import PlanRow
from clearway.plans.snapshots import ZoneSnapshot


@dataclass(frozen=True)
class ZoneUpdate:
    """The zones that count for `plan` before and after a revision."""

    plan: PlanRow
    previous_zones: list[ZoneSnapshot]
    current_zones: list[ZoneSnapshot]

    def list_changed_zones(self) -> list[ZoneSnapshot]:
        """Return the zones that are new or have another content hash."""
        previous_keys = {(zone.id, zone.content_hash) for zone in self.previous_zones}
        return [
            zone for zone in self.current_zones if (zone.id, zone.content_hash) not in previous_keys
        ]

    def list_lifted_zones(self) -> list[ZoneSnapshot]:
        """Return the critical zones that no longer count or are no longer critical."""
        critical_ids = {zone.id for zone in self.current_zones if zone.critical}
        return [
            zone for zone in self.previous_zones if zone.critical and zone.id not in critical_ids
        ]


def list_plan_alerts(
    updates: Sequence[ZoneUpdate], owner_ids_by_plan_id: Mapping[UUID, set[UUID]]
) -> list[ZoneAlert]:
    return [
        alert
        for update in updates
        for alert in _list_alerts(update, owner_ids_by_plan_id[update.plan.id])
    ]


def _list_alerts(update: ZoneUpdate, owner_ids: set[UUID]) -> list[ZoneAlert]:
    plan = update.plan
    subject = AlertSubject(
        NotificationTargetType.PLAN, plan.id, plan.purpose or plan.reference, owner_ids
    )
    critical_zones = [zone for zone in update.list_changed_zones() if zone.critical]
    return [
        *(ZoneAlert(subject, zone, is_lifted=False) for zone in critical_zones),
        *(ZoneAlert(subject, zone, is_lifted=True) for zone in update.list_lifted_zones()),
    ]
