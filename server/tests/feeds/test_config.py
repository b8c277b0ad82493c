import pytest
from pydantic import ValidationError

from clearway.feeds.config import MappingRule, TerrainConfig


@pytest.mark.parametrize(
    ("rule", "expected_message"),
    [
        ({"match": {}, "drop": True}, "match needs at least one of identifier, name"),
        ({"match": {"name": []}, "drop": True}, "at least 1 item"),
        ({"match": {"name": " "}, "drop": True}, "at least 1 character"),
        ({"match": {"title": "*"}, "drop": True}, "match.title\n  Extra inputs"),
        ({"match": {"name": "*"}}, "exactly one of set and drop"),
        ({"match": {"name": "*"}, "set": {"name": "A"}, "drop": True}, "exactly one of set"),
        ({"match": {"name": "*"}, "set": {"restriction": "allowed"}}, "set.restriction"),
    ],
)
def test_invalid_mapping_rule_is_refused(rule, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        MappingRule.model_validate(rule)


def test_inverted_elevations_are_refused():
    with pytest.raises(ValidationError, match="min_elevation_m=500 exceeds max_elevation_m=100"):
        TerrainConfig(min_elevation_m=500, max_elevation_m=100)
