import pytest

from tallywave.accounts.service import PASSWORD_ATTEMPTS_PER_EMAIL
from tallywave.deletion_page.router import STRINGS
from tests.accounts.requests import sign_in


def submit_form(client, email, password):
    return client.post("/delete-account?language=my", data={"email": email, "password": password})


@pytest.mark.parametrize("language", ["en", "my"])
def test_page_is_in_the_requested_language(client, language):
    response = client.get("/delete-account", params={"language": language})

    assert f"<h1>{STRINGS[language]['title']}</h1>" in response.text


def test_form_deletes_the_account(client, account):
    response = submit_form(client, f" {account.email.upper()}", account.password)

    assert STRINGS["my"]["deleted_title"] in response.text
    assert sign_in(client, account.email, account.password).status_code == 403


@pytest.mark.parametrize("password", ["wrong password", ""])
def test_form_with_a_wrong_password_keeps_the_account(client, account, password):
    response = submit_form(client, account.email, password)

    assert STRINGS["my"]["errors"]["credentials_invalid"] in response.text
    assert sign_in(client, account.email, account.password).status_code == 200


def test_form_is_rate_limited(client, account):
    for _ in range(PASSWORD_ATTEMPTS_PER_EMAIL.max_attempt_count):
        submit_form(client, account.email, "wrong password")

    response = submit_form(client, account.email, account.password)

    assert STRINGS["my"]["errors"]["rate_limited"] in response.text


def test_form_escapes_the_submitted_email(client):
    response = submit_form(client, '"><b>', "wrong password")

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text
