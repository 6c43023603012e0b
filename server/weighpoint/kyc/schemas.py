from weighpoint.schemas import ApiModel, InputText


class KycSessionInput(ApiModel):
    return_url: InputText


class KycSession(ApiModel):
    session_id: str
    url: str
