import httpx2
from lxml import html


class BrowserClient(httpx2.AsyncClient):
    """Keeps cookies, follows redirects and requests English pages."""

    def __init__(self, app):
        super().__init__(
            transport=httpx2.ASGITransport(app),
            base_url=app.state.settings.public_url,
            headers={"Accept": "text/html", "Accept-Language": "en"},
            follow_redirects=True,
        )

    async def submit_form(self, path, data=None, *, files=None):
        """Post data with a valid CSRF token."""
        [csrf_token] = find_values(await self.get("/backoffice/sign-in"), "//input[@name='csrfToken']/@value")
        return await self.post(path, data={"csrfToken": csrf_token, **(data or {})}, files=files)


def find_values(response, xpath):
    return html.fromstring(response.text).xpath(xpath)


def find_texts(response, xpath):
    return [" ".join(element.text_content().split()) for element in find_values(response, xpath)]


def find_messages(response):
    return find_texts(response, "//*[@role='status' or @role='alert']")


def find_row_links(response):
    return find_texts(response, "//tbody//a")
