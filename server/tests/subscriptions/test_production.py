"""The production server has no route or setting that activates a subscription without a store."""

from pathlib import Path
from urllib.parse import urlsplit

import httplib2
import pytest
import requests
from fastapi.testclient import TestClient

import tallywave
from dev.stores.environment import write_store_environment
from tallywave.main import create_production_app
from tallywave.subscriptions.enums import Store
from tallywave.subscriptions.stores.factory import StoreSettings
from tests.subscriptions.requests import get_entitlement, submit_token


@pytest.fixture
def requested_hosts(monkeypatch):
    """Replaces the transport of both libraries with one that records the host and then fails."""
    hosts = []

    def fail_request(url):
        hosts.append(urlsplit(url).hostname)
        raise requests.ConnectionError

    monkeypatch.setattr(httplib2.Http, "request", lambda _, uri, *_a, **_k: fail_request(uri))
    monkeypatch.setattr(
        requests.Session, "send", lambda _, request, **_k: fail_request(request.url)
    )
    return hosts


@pytest.fixture
def production_client(monkeypatch, tmp_path, settings, stores, session_factory, requested_hosts):
    """The production app, with a root certificate setting that trusts the fake App Store."""
    environment = write_store_environment(tmp_path) | {
        "DATABASE_URL": settings.database_url,
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        "SMTP_HOST": "localhost",
        "SMTP_USERNAME": "unused",
        "SMTP_PASSWORD": "unused",
        "SMTP_SENDER": "unused@tallywave.example",
    }
    root_certificate_path = Path(environment["APPLE_ROOT_CERTIFICATE_FILE"])
    root_certificate_path.write_bytes(stores.apple.signer.root_certificate)
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    with TestClient(create_production_app()) as client:
        yield client


@pytest.fixture
def account(clock, create_account):
    clock.reset_time()  # Production uses the system time.
    return create_account()


@pytest.fixture
def token(account, stores, store):
    return stores.get_token(stores.create_purchase(account.account_id, store=store))


def test_no_route_activates_subscription(production_client, account, store, token):
    body = {"store": store, "token": token, "planId": "yearly", "status": "active"}

    for path, operations in production_client.app.openapi()["paths"].items():
        for method in operations:
            production_client.request(method, path, json=body, headers=account.headers)

    # Without a store, the most that a client can obtain is the one pending grant.
    assert get_entitlement(production_client, account)["status"] == "pending"


@pytest.mark.parametrize("path", ["/dev/accounts", "/dev/demo-account", "/dev/store/purchases"])
def test_dev_route_does_not_exist(production_client, path):
    assert production_client.post(path, json={}).status_code == 404


@pytest.mark.parametrize(
    ("store", "expected_host"),
    [(Store.GOOGLE, "oauth2.googleapis.com"), (Store.APPLE, "api.storekit.apple.com")],
)
def test_purchase_is_verified_with_real_store(
    production_client, account, store, token, requested_hosts, expected_host
):
    submit_token(production_client, account, store, token)

    assert requested_hosts == [expected_host]


def test_store_settings_are_only_credentials():
    assert set(StoreSettings.model_fields) == {
        "apple_app_id",
        "apple_issuer_id",
        "apple_key_id",
        "apple_private_key_file",
        "apple_root_certificate_file",
        "google_service_account_file",
    }


def test_no_other_package_uses_purchase_table():
    package_names = {
        path.parent.name
        for path in Path(tallywave.__file__).parent.rglob("*.py")
        if "StorePurchase" in path.read_text()
    }

    assert package_names == {"subscriptions"}
