from unittest.mock import ANY
from uuid import uuid4

DAY_MS = 24 * 60 * 60 * 1000


def build_epc(index):
    return f"3034257BF400B780{index:08X}"


def build_item_row(index=0, **overrides):
    return {
        "epc": build_epc(index),
        "stockCode": f"RG-{index}",
        "name": "Ruby ring",
        "group": "Rings",
        "qty": 1,
    } | overrides


def build_item_rows(row_count):
    return [build_item_row(index) for index in range(row_count)]


def build_result_row(index=0, read_at=None, **overrides):
    read_fields = {"category": "matched", "readCount": 3, "lastRssi": -50, "lastReadAt": read_at}
    fields = {"category": "missing"} if read_at is None else read_fields
    return build_item_row(index, **fields) | overrides


def build_note(reason="sold", noted_at=1000, text=None):
    return {"reason": reason, "text": text, "notedAt": noted_at}


def encode_rows(rows):
    names = dict.fromkeys(name for row in rows for name in row)
    return {name: [row.get(name) for row in rows] for name in names}


def decode_rows(response):
    """Return the rows of a chunk, without their empty fields."""
    columns = response.json()["columns"]
    return [
        {name: value for name, value in zip(columns, values, strict=True) if value is not None}
        for values in zip(*columns.values(), strict=True)
    ]


def omit_edit_times(record):
    return {name: value for name, value in record.items() if name != "editTimes"}


def build_change():
    return {"changeId": str(uuid4()), "changeVersion": 1}


def build_list(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Gold showroom",
        "sourceType": "file",
        "sourceRef": "stock.csv",
        "mapping": {"epc": "EPC", "stockCode": "SKU"},
        "importOptions": {
            "sheetName": None,
            "headerRowNumber": 1,
            "headers": ["EPC", "SKU"],
            "skipZeroQty": False,
            "decimalMark": None,
            "tagEncoding": "hex",
            "tagLayout": None,
            "pendingTagLayout": None,
        },
        "amountUnits": {},
        "snapshotId": str(uuid4()),
        "version": 1,
        "rowCount": 1,
        "productTotals": None,
        "skippedRowCount": 0,
        "skippedRows": [],
        "lastRefreshedAt": 1000,
        "createdAt": 1000,
        "editTimes": ANY,
    } | overrides


def build_refresh(stock_list, **overrides):
    return (
        stock_list | {"snapshotId": str(uuid4()), "version": stock_list["version"] + 1} | overrides
    )


def build_session(rows, **overrides):
    categories = [row.get("category") for row in rows]
    return {
        "id": str(uuid4()),
        "listId": str(uuid4()),
        "listName": "Gold showroom",
        "listVersion": 1,
        "snapshotId": str(uuid4()),
        "tagEncoding": "hex",
        "amountUnits": {},
        "countedBy": None,
        "summary": None,
        "countedLocations": ["Tray 1"],
        "uncountedLocations": ["Tray 2"],
        "skippedRowCount": 0,
        "filter": {"group": "Rings", "location": ""},
        "status": "finished",
        "startedAt": 1000,
        "finishedAt": 2000,
        "counts": {
            name: categories.count(name) for name in ("matched", "missing", "extra", "unknown")
        },
        "rowCount": len(rows),
        "readPeriod": {"firstReadAt": 400, "lastReadAt": 1500},
        "sourceSessions": [
            {"id": str(uuid4()), "finishedAt": 500, "filter": {"group": "Rings", "location": None}}
        ],
        "revision": 1,
    } | overrides


def build_reminder(stock_list, **overrides):
    return {
        "id": str(uuid4()),
        "listId": stock_list["id"],
        "filter": {"group": None, "location": "Safe"},
        "repeat": "once",
        "date": "2027-02-01",
        "weekdays": [],
        "time": "09:30",
        "enabled": True,
        "scheduledAt": 1000,
        "editTimes": ANY,
    } | overrides
