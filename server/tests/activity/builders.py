from uuid import uuid4

from tests.sync.builders import build_epc


def build_activity_event(**overrides):
    """Return the deletion of a check that had one unexplained item."""
    total = {"count": 1, "value": {"amount": "7420000", "absentCount": 0}, "weight": None}
    return {
        "id": str(uuid4()),
        "type": "checkDeleted",
        "occurredAt": 2000,
        "loggedAt": None,
        "operatorName": "Evening shift",
        "listId": str(uuid4()),
        "listName": "Gold showroom",
        "tagEncoding": "hex",
        "amountUnits": {"value": "Ks"},
        "session": {
            "id": str(uuid4()),
            "filter": {"group": None, "location": "Safe"},
            "countedBy": None,
            "counts": {"matched": 1, "missing": 1, "extra": 0, "unknown": 0},
            "summary": None,
        },
        "listChange": None,
        "note": None,
        "wasRead": None,
        "unexplainedCount": 1,
        "total": total,
        "itemCode": "RG-0",
        "items": [
            {
                "epc": build_epc(0),
                "gtin": None,
                "stockCode": "RG-0",
                "name": "Ruby ring",
                "location": "Safe",
                "qty": 1,
                "value": "7420000",
                "weight": None,
                "noteReason": None,
            }
        ],
    } | overrides
