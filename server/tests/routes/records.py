"""One account's data of every kind, under IDs that the route cases refer to."""

from sqlalchemy import select

from tallywave.models import metadata
from tests.activity.builders import build_activity_event
from tests.sync.builders import (
    build_epc,
    build_item_rows,
    build_list,
    build_note,
    build_refresh,
    build_reminder,
    build_result_row,
    build_session,
)

ITEM_ROWS = build_item_rows(1)
RESULT_ROWS = [build_result_row(read_at=1500)]
NOTE_ROWS = [{"epc": build_epc(0), "note": build_note()}]

STOCK_LIST = build_list()
SCAN_SESSION = build_session(RESULT_ROWS)
REMINDER = build_reminder(STOCK_LIST)
ACTIVITY_EVENT = build_activity_event()
# These uploads wait for their first chunk.
STARTED_LIST = build_list()
STARTED_SESSION = build_session(RESULT_ROWS)
# These uploads have all chunks, and wait for the request that stores the record.
UPLOADED_REFRESH = build_refresh(STOCK_LIST)
UPLOADED_SESSION = build_session(RESULT_ROWS)

TABLES_WITHOUT_ACCOUNT_DATA = {"deleted_accounts", "job_runs", "rate_limit_counters"}
ACCOUNT_TABLE_NAMES = metadata.tables.keys() - TABLES_WITHOUT_ACCOUNT_DATA


def upload_records(phone):
    phone.upload_list(STOCK_LIST)
    phone.upload_session(RESULT_ROWS, **SCAN_SESSION)
    responses = [
        phone.put_reminder(REMINDER),
        phone.put_activity(ACTIVITY_EVENT),
        phone.save_notes(STOCK_LIST, NOTE_ROWS, changed_at=1000),
        phone.delete_record("lists", phone.upload_list()),
        phone.put_list(STARTED_LIST),
        phone.put_session(STARTED_SESSION),
        phone.put_list(UPLOADED_REFRESH, STOCK_LIST),
        phone.put_items(UPLOADED_REFRESH, 0, ITEM_ROWS),
        phone.put_session(UPLOADED_SESSION),
        phone.put_results(UPLOADED_SESSION, 0, RESULT_ROWS),
    ]
    for response in responses:
        response.raise_for_status()


def read_account_rows(engine):
    """Return every stored row of every account, as pairs of table name and row text."""
    with engine.connect() as connection:
        return {
            (table_name, repr(tuple(row)))
            for table_name in ACCOUNT_TABLE_NAMES
            for row in connection.execute(select(metadata.tables[table_name]))
        }
