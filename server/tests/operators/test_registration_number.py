import pytest

from clearway.operators.registration_number import normalize_registration_number


@pytest.mark.parametrize(
    "text",
    [
        "FIN87astrdge12k8",
        "FIN87astrdge12k8-xyz",
        "fin 87AS TRDG E12K 8 – XYZ",
        "FIN87astrdge12k8xyz",
    ],
)
def test_eu_number_is_normalized_without_secret(text):
    assert normalize_registration_number(text) == "FIN87astrdge12k8"


@pytest.mark.parametrize(
    "text",
    ["FIN87astrdge12k8-xyy", "FIN87astrdge12k8-xy", "FIN87astrdge128-xyz", "FIN87astrdgee12k8-xyz"],
)
def test_mistyped_eu_number_with_secret_is_rejected(text):
    with pytest.raises(ValueError, match="check character"):
        normalize_registration_number(text)


@pytest.mark.parametrize("text", ["GBR-OP-ABCD1234EFGH", "FA3 X7 k9"])
def test_other_format_is_kept_as_typed(text):
    assert normalize_registration_number(text) == text
