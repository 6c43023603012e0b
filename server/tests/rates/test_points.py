import json
from decimal import Decimal
from pathlib import Path

import pytest

from weighpoint.rates.points import Rate, calculate_line_points

VECTORS = json.loads(
    (Path(__file__).parent.parent / "point_vectors.json").read_text(),
    parse_float=Decimal,
    parse_int=Decimal,
)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: "-".join(map(str, vector.values())))
def test_line_points_are_rounded_half_up_exactly(vector):
    rate = Rate("plastic", None, vector["pointsPerKg"], {"A": vector["multiplier"]})

    assert calculate_line_points(vector["weightKg"], "A", rate) == vector["expectedPoints"]
