from datetime import datetime
from uuid import UUID

from weighpoint.deletion.models import DeletionState
from weighpoint.schemas import ApiModel


class DeletionRequestOutput(ApiModel):
    id: UUID
    agent_id: UUID
    requested_at: datetime
    state: DeletionState
    due_at: datetime
