class FeedError(Exception):
    """The whole document is unusable, so none of its zones may be applied."""
