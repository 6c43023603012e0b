from datetime import datetime
from uuid import UUID

from weighpoint.agents.models import AgentStatus, KycStatus
from weighpoint.schemas import ApiModel


class AgentProfile(ApiModel):
    id: UUID
    full_name: str
    phone: str
    area: str
    status: AgentStatus
    kyc_status: KycStatus
    kyc_decline_reason: str | None
    created_at: datetime
    kyc_can_resume: bool
    kyc_remaining_attempt_count: int
    kyc_retry_at: datetime | None
    deletion_due_at: datetime | None
