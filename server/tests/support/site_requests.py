from tests.support.accounts import create_id
from tests.support.factories import create_circle
from tests.support.plan_requests import OPEN_CENTER

SITE = {"name": "Quarry", "area": create_circle(list(OPEN_CENTER)), "maxHeightM": 50}


async def save_site(user, site_id=None, **overrides):
    return await user.put(f"/sites/{site_id or create_id()}", json=SITE | overrides)
