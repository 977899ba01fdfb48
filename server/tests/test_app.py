import asyncio
import gzip
import json
import logging

import pytest
from fastapi.testclient import TestClient
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import func, select

from dev.app import create_app_with_stand_ins
from dev.database import replace_database_name
from dev.settings import DevSettings
from tallywave.dependencies import DatabaseDep
from tallywave.jobs.models import JobRun
from tallywave.limits import MAX_BODY_BYTES
from tests.accounts.requests import EMAIL, PASSWORD, sign_in, sign_up
from tests.password_reset.requests import NEW_PASSWORD, confirm_reset, start_reset


def post_json_bytes(client, content, encoding="identity"):
    headers = {"Content-Type": "application/json", "Content-Encoding": encoding}
    return client.post("/auth/signin", content=content, headers=headers)


def test_health_succeeds_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_a_database(settings, stand_ins):
    database_url = replace_database_name(settings.database_url, "tallywave_test_missing")
    app = create_app_with_stand_ins(DevSettings(database_url=database_url), stand_ins)

    response = TestClient(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_request_succeeds_after_the_database_closed_a_pooled_connection(app, client, engine):
    with app.state.engine.connect() as connection:
        backend_pid = connection.scalar(select(func.pg_backend_pid()))
    with engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert client.get("/health").status_code == 200


def test_failed_commit_is_not_reported_as_success(app):
    @app.post("/incomplete-row")
    def add_incomplete_row(database: DatabaseDep):
        database.add(JobRun(name="without started_at"))

    response = TestClient(app, raise_server_exceptions=False).post("/incomplete-row")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("byte_count", "expected_code"),
    [(MAX_BODY_BYTES, "request_invalid"), (MAX_BODY_BYTES + 1, "body_too_large")],
)
def test_body_size_is_limited(client, is_chunked, byte_count, expected_code):
    body = b"{}".ljust(byte_count)

    response = post_json_bytes(client, iter([body]) if is_chunked else body)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(
    ("byte_count", "expected_code"),
    [(MAX_BODY_BYTES, "credentials_invalid"), (MAX_BODY_BYTES + 1, "body_too_large")],
)
def test_gzipped_body_is_expanded_up_to_the_limit(client, byte_count, expected_code):
    body = json.dumps({"email": EMAIL, "password": PASSWORD}).encode().ljust(byte_count)

    assert post_json_bytes(client, gzip.compress(body), "gzip").json()["code"] == expected_code


@pytest.mark.parametrize("body", [b"{}", gzip.compress(b"{}")[:-4]], ids=["plain", "truncated"])
def test_malformed_gzip_gets_a_coded_error(client, body):
    assert post_json_bytes(client, body, "gzip").json()["message"].startswith("body: ")


def test_stalled_body_is_refused_and_its_connection_closed(settings, stand_ins):
    async def send_part_of_body():
        yield b"{"
        await asyncio.Event().wait()

    async def post_stalled_body():
        short_timeout = {"body_timeout_seconds": 0.05}
        app = create_app_with_stand_ins(settings.model_copy(update=short_timeout), stand_ins)
        async with AsyncClient(
            transport=ASGITransport(app), base_url="http://testserver"
        ) as client:
            return await client.post("/auth/signin", content=send_part_of_body())

    response = asyncio.run(post_stalled_body())

    assert (response.status_code, response.headers["Connection"]) == (408, "close")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "huge number"],
)
def test_malformed_json_gets_a_coded_error(client, body):
    assert post_json_bytes(client, body).json()["code"] == "request_invalid"


def test_unknown_path_gets_a_coded_error(client):
    assert client.get("/unknown").json()["code"] == "not_found"


def test_validation_error_does_not_quote_the_password(client):
    assert "hunter2" not in sign_up(client, password="hunter2").text


def test_large_response_is_compressed(client):
    assert client.get("/delete-account").headers["Content-Encoding"] == "gzip"


def test_logs_hold_no_secret_or_email(client, mailbox, caplog):
    caplog.set_level(logging.DEBUG)

    token = sign_up(client).json()["token"]
    sign_in(client)
    reset = start_reset(client, mailbox, EMAIL)
    confirm_reset(client, reset)

    private_values = [EMAIL, PASSWORD, NEW_PASSWORD, token, *reset.values()]
    assert "Reset the password" in caplog.text
    assert [value for value in private_values if value in caplog.text] == []
