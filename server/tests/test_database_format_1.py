import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select

from dev.app import create_app_with_stand_ins
from dev.settings import DevSettings
from tallywave.models import metadata
from tests.database_dumps import read_dump, restore_dump, sign_in_phone
from tests.sync.builders import build_item_row, build_note, build_result_row, decode_rows

DUMP = read_dump(1)
SESSION_ID = "13fcf8a7-4107-44ea-8714-320bdf8ea49d"
DELETED_SOURCE_ID = "a51261af-60eb-4af3-82aa-e65dc07e51ae"


@pytest.fixture(scope="module")
def restored_settings(settings):
    with restore_dump(settings, DUMP) as database_url:
        yield DevSettings(database_url=database_url)


@pytest.fixture
def app(restored_settings, stand_ins):
    return create_app_with_stand_ins(restored_settings, stand_ins)


@pytest.fixture
def phone(client, clock):
    return sign_in_phone(client, clock)


def test_migrates_to_the_schema_of_the_models(client):
    with client.app.state.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_keeps_rows_in_every_table(client):
    tables = [table for table in metadata.sorted_tables if f"TABLE public.{table.name} (" in DUMP]

    with client.app.state.engine.connect() as connection:
        row_counts = [len(connection.execute(select(table)).all()) for table in tables]

    assert min(row_counts) > 0


@pytest.mark.parametrize(
    ("page_field", "expected_fields"),
    [
        ("stockLists", {"name": "Gold showroom", "mapping": {"epc": "EPC", "stockCode": "SKU"}}),
        ("scanSessions", {"filter": {"group": "Rings", "location": ""}, "finishedAt": 2000}),
        ("scanSessions", {"readPeriod": {"firstReadAt": 500, "lastReadAt": 2000}}),
        (
            "scanSessions",
            {"tagEncoding": "hex", "amountUnits": {}, "countedBy": None, "summary": None},
        ),
        ("reminders", {"date": "2027-02-01", "time": "09:30"}),
        ("tagNotes", {"note": build_note("other", text="On display"), "changedAt": 1000}),
        ("deletions", {"recordType": "stockList"}),
    ],
)
def test_keeps_its_change_feed(phone, page_field, expected_fields):
    [record] = phone.get_changes()[page_field]

    assert {name: record[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize(
    ("source_id", "expected_filter"),
    [
        pytest.param(SESSION_ID, {"group": "Rings", "location": ""}, id="stored source"),
        pytest.param(DELETED_SOURCE_ID, None, id="deleted source"),
    ],
)
def test_copies_the_filter_of_a_source(settings, source_id, expected_filter):
    dump = DUMP.replace(DELETED_SOURCE_ID, source_id)

    with restore_dump(settings, dump) as database_url, psycopg.connect(database_url) as connection:
        [(sources,)] = connection.execute("SELECT source_sessions FROM scan_sessions")

    assert sources == [{"id": source_id, "finishedAt": 500, "filter": expected_filter}]


def test_reads_its_list_as_hexadecimal(phone):
    [stock_list] = phone.get_json("/lists")

    assert stock_list["importOptions"]["tagEncoding"] == "hex"


def test_keeps_its_items(phone):
    [stock_list] = phone.get_json("/lists")

    rows = decode_rows(phone.get_items(stock_list))

    assert rows == [build_item_row(0), build_item_row(1, name="လက်စွပ်")]


def test_keeps_its_results(phone):
    [scan_session] = phone.get_json("/sessions")

    assert phone.download_results(scan_session) == [
        build_result_row(0, read_at=1500, foundManually=False),
        build_result_row(
            1, readCount=0, foundManually=False, note=build_note("other", text="On display")
        ),
    ]


def test_keeps_its_subscription(phone):
    assert phone.get_json("/subscription")["status"] == "active"


def test_numbers_a_new_change_after_the_stored_ones(phone):
    page = phone.get_changes()
    [reminder] = page["reminders"]

    phone.put_reminder(reminder)

    assert phone.get_changes(page["cursor"])["reminders"] == [reminder]


def test_gives_its_history_a_checkpoint(phone):
    assert "X-Checkpoint" in phone.send_request("GET", "/changes").headers
