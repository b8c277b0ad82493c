from pydantic import TypeAdapter
from sqlalchemy import literal, select

from clearway.checks import area
from clearway.database.json_column import PydanticJson
from tests.support.factories import ZONE_CENTER, create_square


async def test_stored_polygon_loads_without_a_test_of_its_limits(monkeypatch, database):
    polygon = area.PolygonArea(**create_square(ZONE_CENTER, 0.001))
    statement = select(literal(polygon, PydanticJson(TypeAdapter(area.Area))))
    monkeypatch.setattr(area, "MAX_POLYGON_VERTEX_COUNT", 3)

    async with database.create_session() as session:
        assert await session.scalar(statement) == polygon
