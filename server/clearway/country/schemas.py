from pydantic import Field

from clearway.geojson import MultiPolygon, Position
from clearway.schemas import ApiModel


class Capital(ApiModel):
    name: str
    position: Position


class Authority(ApiModel):
    name: str
    phone: str
    email: str


class Country(ApiModel):
    code: str = Field(description="ISO 3166-1 alpha-2 code.")
    name: str
    capital: Capital
    time_zone: str
    coverage: MultiPolygon
    authority: Authority
    general_rules: list[dict[str, str]] = Field(
        description="Each rule maps language codes to its text and always has `en`."
    )
    is_sample_data: bool
