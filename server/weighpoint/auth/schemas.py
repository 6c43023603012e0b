from datetime import datetime

from weighpoint.agents.schemas import AgentProfile
from weighpoint.schemas import ApiModel, InputText


class LoginRequest(ApiModel):
    return_url: InputText


class StartedLogin(ApiModel):
    authorization_url: str
    code_verifier: str


class CallbackQuery(ApiModel):
    state: InputText
    code: InputText | None = None
    error: InputText | None = None


class SessionRequest(ApiModel):
    code: InputText
    code_verifier: InputText


class Token(ApiModel):
    token: str
    refresh_after: datetime


class CreatedSession(Token):
    agent: AgentProfile
