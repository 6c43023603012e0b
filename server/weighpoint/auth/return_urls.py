from weighpoint.auth.errors import ReturnUrlNotAllowedError
from weighpoint.settings import Settings


def check_return_url(settings: Settings, return_url: str) -> None:
    """Require an exact match, so that no redirect can leave the app."""
    if return_url not in settings.return_urls:
        raise ReturnUrlNotAllowedError
