from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from weighpoint.recyclers.models import RecyclerStatus
from weighpoint.schemas import ApiModel

RecyclerId = Annotated[str, StringConstraints(pattern=r"^[A-Z2-7]{12}$")]


class RecyclerProfile(ApiModel):
    id: str
    display_name: str
    points_balance: int
    last_visit_at: datetime | None
    status: RecyclerStatus
