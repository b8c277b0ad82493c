from fastapi import APIRouter

from clearway.context import ContextDependency
from clearway.country.schemas import Country

router = APIRouter(tags=["country"])


@router.get("/country")
async def get_country(context: ContextDependency) -> Country:
    """Return the country that this deployment serves."""
    return context.country_config.country
