"""The points formula. The app's implementation is tested against the same vectors."""

from collections.abc import Sequence
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from weighpoint.rates.models import Grade, WasteType


class Rate(NamedTuple):
    waste_type: WasteType
    effective_from: datetime
    points_per_kg: Decimal
    grade_multipliers: dict[Grade, Decimal]


def find_rate(rates: Sequence[Rate], waste_type: WasteType, captured_at: datetime) -> Rate:
    """Return the rate in force at `captured_at`. `rates` is ordered oldest first."""
    for rate in reversed(rates):
        if rate.waste_type == waste_type and rate.effective_from <= captured_at:
            return rate
    raise LookupError(f"No {waste_type} rate is in force at {captured_at}")


def calculate_line_points(weight_kg: Decimal, grade: Grade, rate: Rate) -> int:
    exact_points = weight_kg * rate.points_per_kg * rate.grade_multipliers[grade]
    return int(exact_points.to_integral_value(ROUND_HALF_UP))
