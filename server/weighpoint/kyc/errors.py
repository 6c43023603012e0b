from weighpoint.errors import ApiError


class KycAttemptsExceededError(ApiError):
    status_code = 429
    code = "kyc_attempts_exceeded"
    message = "The agent has started 3 verifications within 24 hours. See Retry-After."


class KycAlreadyApprovedError(ApiError):
    status_code = 409
    code = "kyc_already_approved"
    message = "The agent's kycStatus is already approved."


class KycInReviewError(ApiError):
    status_code = 409
    code = "kyc_in_review"
    message = "The provider is reviewing the agent's verification."


class KycProviderUnavailableError(ApiError):
    status_code = 502
    code = "kyc_provider_unavailable"
    message = "The verification provider is unreachable or misconfigured."


class UnknownKycAttemptError(ApiError):
    status_code = 404
    code = "not_found"
    message = "This verification has ended. Close this page and return to the app."
