"""The objects that every feature uses, which live as long as a worker."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, FastAPI
from fastapi.requests import HTTPConnection

from clearway.checks.cache import AirspaceCache
from clearway.country.config import CountryConfig, load_country_config
from clearway.database import Database
from clearway.gateways import Gateways
from clearway.settings import Settings
from clearway.zones.cache import DeltaResponseCache, ResetResponseCache, ZoneCache


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    gateways: Gateways
    country_config: CountryConfig
    database: Database
    airspace_cache: AirspaceCache
    reset_response_cache: ResetResponseCache
    delta_response_cache: DeltaResponseCache


def create_context(settings: Settings, gateways: Gateways) -> AppContext:
    country_config = load_country_config(settings.country_config_path)
    database = Database(settings.database_url, settings.database_timeout_s)
    zone_cache = ZoneCache(database)
    return AppContext(
        settings=settings,
        gateways=gateways,
        country_config=country_config,
        database=database,
        airspace_cache=AirspaceCache(zone_cache, country_config.country.coverage),
        reset_response_cache=ResetResponseCache(zone_cache),
        delta_response_cache=DeltaResponseCache(database),
    )


def get_app_context(app: FastAPI) -> AppContext:
    context: AppContext = app.state.context
    return context


# FastAPI would run a synchronous dependency in its thread pool.
async def _get_connection_context(connection: HTTPConnection) -> AppContext:
    return get_app_context(connection.app)


ContextDependency = Annotated[AppContext, Depends(_get_connection_context)]
