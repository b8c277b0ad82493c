from collections.abc import Sequence

from clearway.feeds.results import RejectedRecord


class FeedError(Exception):
    """The whole document is unusable, so none of its zones may be applied."""

    def __init__(self, message: str, rejected_records: Sequence[RejectedRecord] = ()) -> None:
        super().__init__(message)
        self.rejected_records = rejected_records


class RecordError(Exception):
    """One record is unusable. The document's other records still load."""
