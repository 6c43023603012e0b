import pytest

from tests.responses import get_error


@pytest.fixture
def environment(environment):
    return environment | {"DELETION_DELAY_DAYS": "7"}


@pytest.fixture
def get_page(client):
    async def get_page(**parameters):
        return (await client.get("/privacy", params=parameters)).text

    return get_page


async def test_page_is_public_html(client):
    response = await client.get("/privacy")

    assert (response.status_code, response.headers["Content-Type"]) == (
        200,
        "text/html; charset=utf-8",
    )


async def test_page_defaults_to_english(get_page):
    assert '<html lang="en" dir="ltr">' in await get_page()


async def test_arabic_page_is_right_to_left(get_page):
    assert '<html lang="ar" dir="rtl">' in await get_page(language="ar")


@pytest.mark.parametrize(("language", "expected"), [("en", "7 days"), ("ar", "7 أيام")])
async def test_page_states_the_configured_delay(get_page, language, expected):
    assert expected in await get_page(language=language)


@pytest.mark.parametrize(("language", "expected"), [("en", "keyed hash"), ("ar", "تجزئة بمفتاح")])
async def test_page_discloses_the_hash_of_a_suspended_agent(get_page, language, expected):
    assert expected in await get_page(language=language)


@pytest.mark.parametrize("language", ["en", "ar"])
async def test_page_gives_an_address_for_deletion_without_the_app(get_page, language):
    assert 'href="mailto:privacy@example.org"' in await get_page(language=language)


async def test_operator_name_is_escaped(get_page):
    assert "Green &amp; Clean" in await get_page()


async def test_unknown_language_is_refused(client):
    response = await client.get("/privacy", params={"language": "fr"})

    assert get_error(response) == (422, "validation_error")
