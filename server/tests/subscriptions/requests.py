def get_entitlement(client, account):
    return client.get("/subscription", headers=account.headers).raise_for_status().json()


def submit_token(client, account, store, token):
    body = {"store": store, "token": token}
    return client.post("/subscription/purchases", json=body, headers=account.headers)


def report_pending_purchase(client, account):
    body = {"planId": "monthly"}
    return client.post("/subscription/pending-purchase", json=body, headers=account.headers)


def request_verification(client, account):
    return client.post("/subscription/verification", headers=account.headers)
