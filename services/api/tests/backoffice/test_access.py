import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from luxkontor.backoffice.routes import router
from tests.backoffice.browser import find_texts
from tests.pages.browser import get_heading

ROUTES = [
    (method, route.path)
    for route in iter_route_contexts(router.routes)
    for method in sorted(route.methods)
    if route.path.startswith("/backoffice/") and route.path != "/backoffice/sign-in"
]
LIST_SECTIONS = ["orders", "customers", "companies", "products", "news"]


def fill_path(path):
    return re.sub(r"{.+?}", str(uuid4()), path)


@pytest.mark.parametrize(("method", "path"), ROUTES)
async def test_route_redirects_customer_to_sign_in(customer_client, method, path):
    response = await customer_client.request(method, fill_path(path))

    assert (response.status_code, response.next_request.url.path) == (303, "/backoffice/sign-in")


@pytest.mark.parametrize("path", [path for method, path in ROUTES if method == "POST"])
async def test_form_requires_csrf_token(staff_client, path):
    assert (await staff_client.post(fill_path(path))).status_code == 403


@pytest.mark.parametrize("path", [path for _, path in ROUTES if path.startswith("/backoffice/uploads/")])
async def test_upload_is_refused_before_its_body_is_read(anonymous_client, path):
    read_chunks = []

    async def generate_body():
        read_chunks.append(b"--boundary")
        yield b"--boundary"

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = await anonymous_client.post(fill_path(path), content=generate_body(), headers=headers)

    assert (response.status_code, read_chunks) == (303, [])


@pytest.mark.parametrize("path", ["/me", "/erp/orders"])
async def test_staff_session_opens_no_api(staff_client, path):
    assert (await staff_client.get(path)).status_code == 401


@pytest.mark.parametrize("section", [*LIST_SECTIONS, "refunds", "api-keys"])
@pytest.mark.parametrize("language", ["de", "en"])
async def test_empty_database_shows_empty_state(staff_client, section, language):
    response = await staff_client.get(f"/backoffice/{section}?language={language}")

    assert len(find_texts(response, "//*[contains(@class, 'empty-state')]/p")) == 1


@pytest.mark.parametrize("section", LIST_SECTIONS)
@pytest.mark.parametrize("query", ["search=%00", "page=0", "page=first"])
async def test_invalid_list_query_is_rejected(staff_client, section, query):
    assert (await staff_client.get(f"/backoffice/{section}?{query}")).status_code == 422


@pytest.mark.parametrize("section", ["orders", "customers", "companies", "products"])
async def test_unknown_record_shows_not_found_page(staff_client, section):
    assert get_heading(await staff_client.get(f"/backoffice/{section}/{uuid4()}")) == "Page not found"
