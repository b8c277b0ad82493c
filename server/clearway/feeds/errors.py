class FeedError(Exception):
    """The whole document is unusable, so none of its zones may be applied."""


class RecordError(Exception):
    """One record is unusable. The document's other records still load."""
