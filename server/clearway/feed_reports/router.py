from fastapi import APIRouter

from clearway.auth.dependencies import ApproverDependency
from clearway.context import ContextDependency
from clearway.dependencies import NowDependency, SessionDependency
from clearway.errors import DomainError, ErrorCode
from clearway.feed_reports.schemas import ConfirmRemovalsRequest, FeedReport, FeedReportList
from clearway.feed_reports.service import get_feed_report
from clearway.ingestion.holds import confirm_removals
from clearway.logs import logger

router = APIRouter(tags=["feeds"])


@router.get("/feeds")
async def list_feeds(
    _approver: ApproverDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
) -> FeedReportList:
    """Report on every feed, in the order of the country configuration."""
    feeds = context.country_config.feeds
    return FeedReportList(items=[await get_feed_report(session, feed, now) for feed in feeds])


# The path converter is needed because a configured id can contain a slash.
@router.post("/feeds/{id:path}/confirm-removals")
async def confirm_feed_removals(
    id: str,
    request: ConfirmRemovalsRequest,
    approver: ApproverDependency,
    context: ContextDependency,
    session: SessionDependency,
    now: NowDependency,
) -> FeedReport:
    """Remove the held zones. Fails with `versionConflict` if the hold has changed or lapsed."""
    feed = next((feed for feed in context.country_config.feeds if feed.id == id), None)
    if feed is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"no feed has id={id!r}")
    await confirm_removals(session, feed, request.hold_id, now)
    report = await get_feed_report(session, feed, now)
    await session.commit()
    logger.info(
        "feed_removals_confirmed",
        feed_id=feed.id,
        hold_id=str(request.hold_id),
        approver_id=str(approver.id),
    )
    return report
