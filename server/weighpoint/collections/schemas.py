from datetime import datetime, timedelta
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    Field,
    SkipValidation,
    StringConstraints,
    WithJsonSchema,
    computed_field,
    model_validator,
)

from weighpoint.collections.models import CollectionStatus
from weighpoint.errors import ErrorBody
from weighpoint.rates.models import Grade, WasteType
from weighpoint.recyclers.schemas import RecyclerId
from weighpoint.schemas import ApiModel, InputText, InputTimestamp

MIN_LINE_KG = Decimal("0.01")
MAX_LINE_KG = 500
MAX_LINE_COUNT = 8
MAX_TOTAL_KG = 1000
MAX_ACCURACY_M = 40_000_000
MAX_BATCH_SIZE = 50
MAX_VOID_REASON_LENGTH = 200
DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500
VOID_WINDOW = timedelta(minutes=15)


class LineInput(ApiModel):
    waste_type: WasteType
    weight_kg: Annotated[
        Decimal,
        Field(ge=MIN_LINE_KG, le=MAX_LINE_KG, decimal_places=2),
        WithJsonSchema({"type": "number", "minimum": float(MIN_LINE_KG), "maximum": MAX_LINE_KG}),
    ]
    grade: Grade


class CollectionInput(ApiModel):
    id: UUID
    recycler_id: RecyclerId
    captured_at: InputTimestamp
    lines: Annotated[list[LineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    lat: Annotated[float | None, Field(ge=-90, le=90)] = None
    lng: Annotated[float | None, Field(ge=-180, le=180)] = None
    accuracy_m: Annotated[float | None, Field(ge=0, le=MAX_ACCURACY_M)] = None

    @property
    def total_kg(self) -> Decimal:
        return sum([line.weight_kg for line in self.lines], Decimal())

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.total_kg > MAX_TOTAL_KG:
            raise ValueError(f"the sum of weightKg must be at most {MAX_TOTAL_KG}")
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class StoredLine(ApiModel):
    waste_type: WasteType
    weight_kg: float
    grade: Grade
    points: int


class StoredCollection(ApiModel):
    id: UUID
    agent_id: UUID
    recycler_id: str
    recycler_initial: str
    lines: list[StoredLine]
    total_kg: float
    total_points: int
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    captured_at: datetime
    submitted_captured_at: Annotated[datetime, Field(exclude=True)]
    synced_at: datetime
    updated_at: datetime
    status: CollectionStatus
    void_reason: str | None
    voided_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def voidable_until(self) -> datetime:
        return min(self.submitted_captured_at, self.synced_at) + VOID_WINDOW


class BatchRequest(ApiModel):
    # Items are validated one by one, so that an invalid item fails alone.
    collections: Annotated[
        list[SkipValidation[CollectionInput]], Field(min_length=1, max_length=MAX_BATCH_SIZE)
    ]


class BatchItemResult(ApiModel):
    id: Annotated[UUID | None, Field(description="null if the item has no valid id")]
    collection: StoredCollection | None
    error: ErrorBody | None


class BatchResponse(ApiModel):
    results: list[BatchItemResult]


class VoidRequest(ApiModel):
    reason: Annotated[
        InputText,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_VOID_REASON_LENGTH),
    ]
    voided_at: InputTimestamp | None = None


class CollectionQuery(ApiModel):
    captured_from: Annotated[InputTimestamp | None, Field(alias="from")] = None
    captured_before: Annotated[
        InputTimestamp | None, Field(alias="to", description="Exclusive")
    ] = None
    waste_type: Annotated[WasteType | None, Field(alias="type")] = None
    updated_after: InputTimestamp | None = None
    cursor: InputText | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class CollectionPage(ApiModel):
    items: list[StoredCollection]
    next_cursor: str | None
