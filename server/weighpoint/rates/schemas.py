from datetime import datetime

from pydantic import BaseModel

from weighpoint.rates.models import WasteType
from weighpoint.schemas import ApiModel


class GradeMultipliers(BaseModel):
    A: float
    B: float
    C: float


class PublishedRate(ApiModel):
    waste_type: WasteType
    points_per_kg: float
    grade_multipliers: GradeMultipliers
    effective_from: datetime
