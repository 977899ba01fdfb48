EMAIL = "owner@shop.example"
PASSWORD = "correct horse battery"


def sign_up(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


def delete_account(client, account, password=None):
    body = {"password": password or account.password}
    return client.request("DELETE", "/account", json=body, headers=account.headers)
