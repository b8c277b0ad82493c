"""The `zoneCritical` notifications of one revision."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from clearway.checks.airspace import get_zone_sort_key
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.service import Notice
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
        return [zone for zone in self.current_zones if zone not in self.previous_zones]

    def list_lifted_zones(self) -> list[ZoneSnapshot]:
        """Return the critical zones that no longer count or are no longer critical."""
        critical_ids = {zone.id for zone in self.current_zones if zone.critical}
        return [
            zone for zone in self.previous_zones if zone.critical and zone.id not in critical_ids
        ]


@dataclass(frozen=True)
class ZoneAlert:
    plan: PlanRow
    zone: ZoneSnapshot
    is_lifted: bool


def create_zone_alerts(
    updates: Sequence[ZoneUpdate], owner_ids_by_plan_id: Mapping[UUID, set[UUID]]
) -> list[Notice]:
    """Return one notice per user, for the strictest zone. A lifted zone ranks last."""
    alerts = [alert for update in updates for alert in _list_alerts(update)]
    alerts.sort(key=lambda alert: (alert.is_lifted, get_zone_sort_key(alert.zone)))
    alerts_by_user_id: dict[UUID, ZoneAlert] = {}
    for alert in alerts:
        for user_id in owner_ids_by_plan_id[alert.plan.id]:
            alerts_by_user_id.setdefault(user_id, alert)
    return [_create_notice(user_id, alert) for user_id, alert in alerts_by_user_id.items()]


def _list_alerts(update: ZoneUpdate) -> list[ZoneAlert]:
    critical_zones = [zone for zone in update.list_changed_zones() if zone.critical]
    return [
        *(ZoneAlert(update.plan, zone, is_lifted=False) for zone in critical_zones),
        *(ZoneAlert(update.plan, zone, is_lifted=True) for zone in update.list_lifted_zones()),
    ]


def _create_notice(user_id: UUID, alert: ZoneAlert) -> Notice:
    plan = alert.plan
    return Notice(
        user_ids={user_id},
        kind=NotificationKind.ZONE_CRITICAL,
        template="zone_lifted" if alert.is_lifted else "zone_changed",
        parameters={"zone_name": alert.zone.name, "purpose": plan.purpose or plan.reference},
        # A lifted zone may no longer exist.
        target_type=NotificationTargetType.PLAN if alert.is_lifted else NotificationTargetType.ZONE,
        target_id=plan.id if alert.is_lifted else alert.zone.id,
    )
