import sys

from structlog.testing import capture_logs

from luxkontor.body_limit import MAX_BODY_BYTES
from luxkontor.catalog.media import store_datasheet
from luxkontor.database import create_engine, create_session_factory
from luxkontor.logs import format_exception


async def test_health_answers_ok(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_health_answers_503_without_database(app, anonymous_client, monkeypatch, tmp_path):
    engine = create_engine(f"postgresql:///luxkontor?host={tmp_path}")
    monkeypatch.setattr(app.state, "session_factory", create_session_factory(engine))

    response = await anonymous_client.get("/health")

    assert response.status_code == 503
    assert response.json()["error"]["code"] == "service_unavailable"


async def test_unknown_route_answers_error_body(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.json() == {"error": {"code": "not_found", "message": "Not Found", "details": None}}


async def test_malformed_id_answers_404(customer_client):
    response = await customer_client.get("/orders/unknown")

    assert (response.status_code, response.json()["error"]["code"]) == (404, "not_found")


async def test_datasheet_is_served_with_its_length(anonymous_client, settings):
    url = store_datasheet(settings.media_directory, b"%PDF-1.7".ljust(99_995) + b"%%EOF")

    assert (await anonymous_client.get(url)).headers["Content-Length"] == "100000"


async def test_browser_receives_error_page_in_its_language(anonymous_client):
    response = await anonymous_client.get("/unknown", headers={"Accept": "text/html", "Accept-Language": "en-GB"})

    assert "<h1>Page not found</h1>" in response.text


async def test_oversized_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/stock-lookups", json={"articleNos": ["x" * MAX_BODY_BYTES]})

    assert response.status_code == 413
    assert response.json()["error"]["code"] == "body_too_large"


async def test_response_has_request_id(anonymous_client):
    response = await anonymous_client.get("/health")

    assert len(response.headers["X-Request-ID"]) == 32


async def test_request_log_holds_route_template_instead_of_url(anonymous_client):
    with capture_logs() as entries:
        await anonymous_client.get("/stock/secret-value?token=secret-value")

    assert entries[0]["route"] == "/stock/{articleNo:path}"
    assert "secret-value" not in str(entries)


def test_logged_exception_omits_its_message():
    email = "user@example.com"
    try:
        raise ValueError(email)
    except ValueError:
        text = format_exception(sys.exc_info())

    assert text.endswith("builtins.ValueError")
    assert email not in text
