"""The hold on mass removals: the zones stay in force until an approver confirms."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.errors import DomainError, ErrorCode
from clearway.feeds.config import FeedConfig
from clearway.feeds.results import ParsedFeed
from clearway.ingestion.alerts import send_new_alerts
from clearway.ingestion.changes import ZoneChanges, find_absent_keys, find_unexpired_keys
from clearway.ingestion.publication import publish_zones
from clearway.ingestion.status import update_zone_totals
from clearway.live.events import LiveResource, publish_change
from clearway.zones.models import FeedStatus, RemovalHold, ZoneRow

MAX_UNCONFIRMED_REMOVAL_COUNT = 5
MAX_UNCONFIRMED_REMOVAL_PERCENT = 20


def find_held_keys(
    stored_rows: Sequence[ZoneRow],
    parsed_feed: ParsedFeed,
    *,
    removed_keys: Collection[str],
    current_hold: RemovalHold | None,
    now: datetime,
) -> set[str]:
    """Return the keys of the zones whose removal needs an approver's confirmation."""
    unexpired_keys = find_unexpired_keys(stored_rows, now)
    holdable_keys = unexpired_keys.difference(parsed_feed.withdrawn_keys)
    candidate_keys = holdable_keys.intersection(removed_keys)
    # An open hold ignores the thresholds, or additions and expiries would release it unconfirmed.
    still_held_keys = holdable_keys.intersection(
        current_hold.keys if current_hold else (), find_absent_keys(stored_rows, parsed_feed)
    )
    is_document_empty = not (parsed_feed.zones or parsed_feed.ignored_records)
    is_mass_removal = (
        len(candidate_keys) > MAX_UNCONFIRMED_REMOVAL_COUNT
        and len(candidate_keys) * 100 > len(unexpired_keys) * MAX_UNCONFIRMED_REMOVAL_PERCENT
    )
    if still_held_keys or is_document_empty or is_mass_removal:
        return candidate_keys | still_held_keys
    return set()


def update_hold(hold: RemovalHold | None, keys: set[str], now: datetime) -> RemovalHold | None:
    if not keys:
        return None
    if hold and hold.keys == keys:
        return hold
    return RemovalHold(id=uuid4(), held_since=hold.held_since if hold else now, keys=keys)


async def confirm_removals(
    session: AsyncSession, feed: FeedConfig, hold_id: UUID, now: datetime
) -> None:
    """Remove the zones of the hold `hold_id`, without a commit. A repeated call has no effect."""
    status = await session.get(FeedStatus, feed.id, with_for_update=True)
    if status and status.confirmed_hold_id == hold_id:
        return
    hold = status.removal_hold if status else None
    if status is None or hold is None or hold.id != hold_id:
        raise DomainError(
            ErrorCode.VERSION_CONFLICT,
            f"hold_id={hold_id} differs from current_hold_id={hold.id if hold else None}",
        )
    await publish_zones(session, feed.id, ZoneChanges(removed_keys=sorted(hold.keys)), now)
    await update_zone_totals(session, status, feed)
    status.removal_hold = None
    status.confirmed_hold_id = hold_id
    await send_new_alerts(session, status, now)
    await publish_change(session, LiveResource.QUEUE, to_approvers=True)
