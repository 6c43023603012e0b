import pytest

from tests.factories import build_line
from tests.responses import get_error


def build_lines(*weights_kg):
    return [build_line(weightKg=weight_kg) for weight_kg in weights_kg]


@pytest.mark.parametrize(
    "overrides",
    [
        {"lines": build_lines(0.01)},
        {"lines": build_lines(500, 500)},
        {"lines": build_lines(*[1] * 8)},
        {"lat": None, "lng": None, "accuracyM": None},
        {"lat": -90, "lng": 180, "accuracyM": 2000},
    ],
)
async def test_collection_at_a_limit_is_accepted(record, overrides):
    assert (await record(**overrides)).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"lines": []}, "lines"),
        ({"lines": build_lines(*[1] * 9)}, "lines"),
        ({"lines": build_lines(0)}, "weightKg"),
        ({"lines": build_lines(500.01)}, "weightKg"),
        ({"lines": build_lines(1.234)}, "weightKg"),
        ({"lines": build_lines(500, 500, 0.01)}, "weightKg"),
        ({"lines": [build_line(wasteType="wood")]}, "wasteType"),
        ({"lines": [build_line(grade="D")]}, "grade"),
        ({"id": "not-a-uuid"}, "id"),
        ({"recyclerId": "ABCDEFGHIJK1"}, "recyclerId"),
        ({"capturedAt": "2026-01-01T12:00:00"}, "capturedAt"),
        ({"lat": 90.1, "lng": 0}, "lat"),
        ({"lat": 30}, "lng"),
        ({"lat": 30, "lng": 31, "accuracyM": -1}, "accuracyM"),
    ],
)
async def test_collection_past_a_limit_is_rejected_by_field_name(record, overrides, expected_field):
    response = await record(**overrides)

    assert get_error(response) == (422, "validation_error")
    assert expected_field in response.json()["message"]
