"""Submission blockers for display. They use the cached airspace and decide nothing."""

from dataclasses import dataclass
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.checks.enums import Verdict
from clearway.context import AppContext
from clearway.operators.models import OperatorRow
from clearway.plans.airspace import Flight, check_flight
from clearway.plans.blockers import compute_earliest_start, list_submission_blockers
from clearway.plans.enums import SubmissionBlocker


@dataclass(frozen=True)
class PreflightResult:
    submission_blockers: list[SubmissionBlocker]
    earliest_start: datetime | None


async def run_preflight(
    session: AsyncSession, context: AppContext, operator: OperatorRow, flight: Flight, now: datetime
) -> PreflightResult:
    """Ends the transaction of `session`, because the cache may need its pooled connection."""
    await session.commit()
    snapshot = await context.airspace_cache.get_snapshot(now)
    result = check_flight(snapshot.airspace, flight)
    time_zone = context.country_config.time_zone
    blockers = await list_submission_blockers(session, operator, flight, result, time_zone, now)
    needs_approval = result.verdict == Verdict.APPROVAL_REQUIRED
    return PreflightResult(
        submission_blockers=blockers,
        earliest_start=compute_earliest_start(now) if needs_approval else None,
    )
