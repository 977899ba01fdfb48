import re

NEW_PASSWORD = "a new password"


def request_reset(client, email, language="en"):
    return client.post("/auth/reset", json={"email": email, "language": language})


def extract_code(mail_body):
    return re.search(r"^[0-9]{8}\b", mail_body, re.MULTILINE).group()


def start_reset(client, mailbox, email):
    """Request a reset, and return its ID with the mailed code."""
    request_id = request_reset(client, email).json()["requestId"]
    return {"requestId": request_id, "code": extract_code(mailbox.mails[-1].body)}


def verify_reset_code(client, reset):
    return client.post("/auth/reset/verify", json=reset)


def confirm_reset(client, reset, password=NEW_PASSWORD):
    return client.post("/auth/reset/confirm", json={**reset, "password": password})
