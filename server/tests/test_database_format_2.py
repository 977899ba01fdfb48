import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.app import create_app_with_stand_ins
from dev.settings import DevSettings
from tallywave.models import metadata
from tests.database_dumps import read_dump, restore_dump, sign_in_phone


@pytest.fixture(scope="module")
def restored_settings(settings):
    with restore_dump(settings, read_dump(2)) as database_url:
        yield DevSettings(database_url=database_url)


@pytest.fixture
def app(restored_settings, stand_ins):
    return create_app_with_stand_ins(restored_settings, stand_ins)


@pytest.fixture
def phone(client, clock):
    return sign_in_phone(client, clock)


def find_record(records, name, value):
    [record] = [record for record in records if record[name] == value]
    return record


def test_migrates_to_the_schema_of_the_models(client):
    with client.app.state.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_keeps_its_change_feed(phone):
    page = phone.get_changes()

    fields = ["stockLists", "scanSessions", "reminders", "tagNotes", "deletions"]
    assert [len(page[field]) for field in fields] == [3, 2, 1, 1, 1]


def test_keeps_a_corrected_list(phone):
    stock_list = find_record(phone.get_json("/lists"), "name", "Short numbers")

    item = phone.download_items(stock_list)[0]

    assert (item["epc"], item["sourceTag"]) == ("000000000000000010000123", "10000123")


def test_keeps_a_misplaced_result(phone):
    scan_session = find_record(phone.get_json("/sessions"), "listName", "Gold showroom")

    result = find_record(phone.download_results(scan_session), "stockCode", "RG-1003")

    assert (result["foundLocation"], result["isMisplaced"]) == ("Tray 2", True)


def test_keeps_the_activity_of_a_deleted_check(phone):
    event = find_record(phone.get_changes()["activityEvents"], "type", "checkDeleted")

    assert (event["operatorName"], event["total"]["count"]) == ("Evening shift", 4)
