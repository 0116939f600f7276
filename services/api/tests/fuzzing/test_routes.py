"""Sends seeded random input to every route."""

import json
from urllib.parse import quote, urlencode

import pytest
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from luxkontor.payments.signatures import create_signed_headers
from tests.fuzzing.operations import AUTHORIZATION_SCHEMA, FORM_SCHEMAS, OPERATIONS
from tests.fuzzing.strategies import MALFORMED_VALUES, draw_mutations
from tests.payments.support import SECRET

EXAMPLE_COUNT = 8
FILE_SIGNATURES = [b"articleNo;", b"%PDF-", b"\x89PNG\r\n\x1a\n", b"\xff\xd8\xff", b"PK\x03\x04", b"<?xml", b""]
UPLOADS = st.fixed_dictionaries(
    {
        "name": st.sampled_from(["a.csv", "a.pdf", "a.png", "a.xlsx", "a.xml"]),
        "content": st.builds(bytes.__add__, st.sampled_from(FILE_SIGNATURES), st.binary()),
    }
)


def get_parameter_schema(route, location):
    parameters = [parameter for parameter in OPERATIONS[route].get("parameters", []) if parameter["in"] == location]
    return {
        "type": "object",
        "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter["required"]],
    }


def get_media_types(route):
    return OPERATIONS[route].get("requestBody", {}).get("content", {})


def draw_valid_input(data, strategies, route):
    def draw_fields(*schemas):
        return {
            name: value
            for schema in schemas
            if schema
            for name, value in data.draw(strategies.create_strategy(schema)).items()
        }

    body_schemas = [media_type["schema"] for media_type in get_media_types(route).values()]
    return {
        "path": draw_fields(get_parameter_schema(route, "path")),
        "query": draw_fields(get_parameter_schema(route, "query"), "/auth/" in route and AUTHORIZATION_SCHEMA),
        "body": data.draw(UPLOADS) if "/uploads/" in route else draw_fields(*body_schemas, FORM_SCHEMAS.get(route)),
    }


def draw_malformed_inputs(data, route, valid_input):
    for part_name, fields in valid_input.items():
        for mutation in draw_mutations(data, fields):
            yield valid_input | {part_name: mutation}
    if "application/json" in get_media_types(route):
        yield valid_input | {"body": data.draw(MALFORMED_VALUES, label="body")}


def encode_body(route, body, csrf_token):
    if "application/json" in get_media_types(route):
        content = json.dumps(body).encode()
        return {"content": content, "headers": create_signed_headers(SECRET, content)}
    if "/uploads/" in route:
        file_name = str(body["name"]).encode(errors="replace").decode()
        content = body["content"] if isinstance(body["content"], bytes) else ascii(body["content"]).encode()
        return {"data": {"csrfToken": csrf_token}, "files": {"file": (file_name, content)}}
    content = urlencode(body | {"csrfToken": csrf_token}, errors="surrogatepass")
    return {"content": content, "headers": {"Content-Type": "application/x-www-form-urlencoded"}}


async def send_input(client, route, *, path, query, body):
    method, path_template = route.split()
    segments = {name: quote(str(value), safe="", errors="surrogatepass") for name, value in path.items()}
    url = f"{path_template.format(**segments)}?{urlencode(query, errors='surrogatepass')}"
    return await client.request(method, url, **encode_body(route, body, client.csrf_token))


@pytest.fixture
def status_codes(route):
    """Fails the test of a route that rejected every request, because its handler has then not been tested."""
    status_codes = []
    yield status_codes
    assert min(status_codes) < 400, f"{route} needs a known value in conftest.py or a form in operations.py"


@pytest.mark.parametrize("route", OPERATIONS)
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    # The examples of one route share a database, so a failure cannot be replayed for shrinking.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_route_never_answers_with_a_server_error(
    client, strategies, renew_credentials, status_codes, route, data
):
    await renew_credentials()
    valid_input = draw_valid_input(data, strategies, route)

    # The valid input comes last, because it can use up a credential.
    for request_input in [*draw_malformed_inputs(data, route, valid_input), valid_input]:
        response = await send_input(client, route, **request_input)

        status_codes.append(response.status_code)
        assert response.status_code < 500, request_input
