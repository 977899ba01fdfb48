import pytest
from fastapi.testclient import TestClient

from dev.stores.environment import write_store_environment
from tallywave.main import create_production_app

ENVIRONMENT = {
    "TOKEN_SECRET": "a secret of at least thirty-two characters",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_USERNAME": "tallywave",
    "SMTP_PASSWORD": "smtp-password",
    "SMTP_SENDER": "no-reply@tallywave.example",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, settings, tmp_path):
    environment = {
        **ENVIRONMENT,
        **write_store_environment(tmp_path),
        "DATABASE_URL": settings.database_url,
    }
    for variable_name, value in environment.items():
        monkeypatch.setenv(variable_name, value)


def test_production_app_starts_from_the_environment():
    with TestClient(create_production_app()) as client:
        assert client.get("/health").status_code == 200


def test_production_app_has_no_demo_account_route():
    assert TestClient(create_production_app()).get("/dev/demo-account").status_code == 404


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", *ENVIRONMENT])
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, caplog, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(SystemExit):
        create_production_app()

    assert f"{variable_name}: Field required" in caplog.text


def test_short_secret_is_refused_without_being_logged(monkeypatch, caplog):
    monkeypatch.setenv("TOKEN_SECRET", "hunter2")

    with pytest.raises(SystemExit):
        create_production_app()

    assert "TOKEN_SECRET" in caplog.text
    assert "hunter2" not in caplog.text
