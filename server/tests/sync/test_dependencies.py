import pytest

from tests.routes.cases import RECORD_CASES, RouteCase


@pytest.mark.parametrize("case", [RouteCase("GET /changes"), *RECORD_CASES], ids=str)
@pytest.mark.parametrize("version_header", [{}, {"X-Protocol-Version": "3"}], ids=["none", "3"])
def test_refuses_another_protocol_version(client, account, case, version_header):
    headers = {"Authorization": account.headers["Authorization"], **version_header}

    assert case.send_request(client, headers).json()["code"] == "protocol_unsupported"
