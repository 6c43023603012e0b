from types import MappingProxyType

from weighpoint.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The bearer token is missing, invalid, expired or revoked."
    headers = MappingProxyType({"WWW-Authenticate": "Bearer"})


class AgentSuspendedError(ApiError):
    status_code = 403
    code = "agent_suspended"
    message = "The agent is suspended."


class AgentNotApprovedError(ApiError):
    status_code = 403
    code = "agent_not_approved"
    message = "The agent's kycStatus is not approved."


class ReturnUrlNotAllowedError(ApiError):
    status_code = 422
    code = "return_url_not_allowed"
    message = "returnUrl is not listed in the RETURN_URLS setting."


class UnknownLoginError(ApiError):
    status_code = 400
    code = "login_expired"
    message = "This sign-in has expired. Return to the app and sign in again."


class InvalidLoginCodeError(ApiError):
    status_code = 400
    code = "invalid_login_code"
    message = "code is unknown, used or expired, or codeVerifier does not match it."


class SignInUnavailableError(ApiError):
    status_code = 502
    code = "sign_in_unavailable"
    message = "The sign-in service is unreachable or misconfigured."


# What a route that depends on ApprovedCaller can answer.
APPROVED_CALLER_ERRORS = (UnauthorizedError, AgentSuspendedError, AgentNotApprovedError)
