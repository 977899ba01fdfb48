import pytest

SHEETS_URL = "https://docs.google.com/spreadsheets"


def download_sheet(client, url):
    return client.get("/dev/sheets/download", params={"url": url})


@pytest.mark.parametrize(
    "url",
    [
        f"{SHEETS_URL}/d/gold/export?format=csv&gid=7",
        f"{SHEETS_URL}/d/e/gold/pub?output=csv",
        "https://drive.usercontent.google.com/download?id=gold&export=download",
        "https://example.com/gold.csv",
    ],
)
def test_download_serves_saved_rows_as_csv(dev_client, url):
    dev_client.put("/dev/sheets/gold", json={"title": "Gold", "rows": [["ရွှေ, 18K", 2, None]]})

    response = download_sheet(dev_client, url)

    assert response.text == '"ရွှေ, 18K",2,\r\n'


@pytest.mark.parametrize(
    ("sheet_id", "expected_status_code"),
    [("sign-in", 200), ("private", 401), ("forbidden", 403), ("unknown", 404), ("deleted", 410)],
)
def test_failure_fixture_answers_with_html(dev_client, sheet_id, expected_status_code):
    response = download_sheet(dev_client, f"{SHEETS_URL}/d/{sheet_id}/export?format=csv")

    assert response.status_code == expected_status_code
    assert response.headers["content-type"].startswith("text/html")
