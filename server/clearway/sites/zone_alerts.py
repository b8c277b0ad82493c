"""The critical zone changes of one revision that affect saved sites.

A site stores no zones, so the changed zones are matched before and after the revision is written.
"""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.airspace import Airspace, check_airspace
from clearway.database import count_rows
from clearway.database.filters import build_in_filter
from clearway.notifications.enums import NotificationTargetType
from clearway.notifications.zone_alerts import AlertSubject, ZoneAlert
from clearway.sites.models import SiteRow
from clearway.zones.schemas import Zone
from clearway.zones.service import list_zones_by_key

# A site has no flight window, so a zone counts however far ahead it starts.
UNBOUNDED_END = datetime.max.replace(tzinfo=UTC)


@dataclass(frozen=True)
class SiteMatch:
    site: SiteRow
    zone: Zone

    @property
    def key(self) -> tuple[UUID, UUID, UUID]:
        return self.site.user_id, self.site.id, self.zone.id


async def find_site_matches(
    session: AsyncSession, feed_id: str, zone_keys: Sequence[str], now: datetime
) -> list[SiteMatch]:
    """Pair each site with the critical zones of `zone_keys` that count for it at or after `now`."""
    if await count_rows(session, select(SiteRow)) == 0:
        # Decoding the first revision of a national feed takes seconds.
        return []
    zones = [zone for zone in await list_zones_by_key(session, feed_id, zone_keys) if zone.critical]
    if not zones:
        return []
    airspace = await asyncio.to_thread(Airspace, zones, coverage=None, has_zone_data=True)
    sites = await _list_candidate_sites(session, airspace)
    return await asyncio.to_thread(_match_sites, sites, airspace, now)


def list_site_alerts(
    previous_matches: Sequence[SiteMatch], current_matches: Sequence[SiteMatch]
) -> list[ZoneAlert]:
    current_keys = {match.key for match in current_matches}
    lifted_matches = [match for match in previous_matches if match.key not in current_keys]
    return [
        *(_create_alert(match, is_lifted=False) for match in current_matches),
        *(_create_alert(match, is_lifted=True) for match in lifted_matches),
    ]


async def _list_candidate_sites(session: AsyncSession, airspace: Airspace) -> Sequence[SiteRow]:
    """Filter by bounding box first, because decoding an area validates its geometry."""
    bounds = func.jsonb_build_array(SiteRow.west, SiteRow.south, SiteRow.east, SiteRow.north)
    rows = await session.exec(select(SiteRow.id, bounds))
    site_ids = [
        site_id for site_id, site_bounds in rows if airspace.has_candidate_volume(site_bounds)
    ]
    is_candidate = build_in_filter(col(SiteRow.id), site_ids)
    return (await session.exec(select(SiteRow).where(is_candidate).order_by(SiteRow.name))).all()


def _match_sites(sites: Sequence[SiteRow], airspace: Airspace, now: datetime) -> list[SiteMatch]:
    return [
        SiteMatch(site, zone)
        for site in sites
        for zone in check_airspace(
            airspace, area=site.area, max_height_m=site.max_height_m, start=now, end=UNBOUNDED_END
        ).zones
    ]


def _create_alert(match: SiteMatch, *, is_lifted: bool) -> ZoneAlert:
    site = match.site
    subject = AlertSubject(NotificationTargetType.SITE, site.id, site.name, {site.user_id})
    return ZoneAlert(subject, match.zone, is_lifted)
