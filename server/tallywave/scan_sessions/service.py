from typing import Any, get_args
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import func, select, update

from tallywave.row_sets.schemas import UPLOAD_DONE, UploadState
from tallywave.row_sets.service import advance_upload, delete_row_set, read_columns
from tallywave.scan_sessions.models import ScanSession, SessionResult
from tallywave.scan_sessions.schemas import (
    Category,
    ResultChunk,
    ResultColumns,
    ResultUpdateBody,
    SessionSaveBody,
)
from tallywave.sync.device_clock import measure_device_clock
from tallywave.sync.errors import RecordNotFoundError, UploadConflictError
from tallywave.sync.scope import AccountScope

EMPTY_RESULT: dict[str, Any] = dict.fromkeys(ResultColumns.model_fields) | {
    "read_count": 0,
    "found_manually": False,
}


def publish_results(scope: AccountScope, scan_session: ScanSession) -> None:
    """Publish a session whose results are new or changed."""
    stored_counts = scope.database.execute(
        select(SessionResult.category, func.count())
        .where(SessionResult.row_set_id == scan_session.id)
        .group_by(SessionResult.category)
    )
    scan_session.counts = dict.fromkeys(get_args(Category), 0) | dict(stored_counts.all())
    scope.publish_row(scan_session)


def save_session(scope: AccountScope, session_id: UUID, body: SessionSaveBody) -> UploadState:
    is_deleted = scope.republish_deletion("scanSession", session_id)
    if is_deleted or scope.find_record(ScanSession, session_id) is not None:
        return UPLOAD_DONE

    fields = body.scan_session
    row_count = fields.counts.row_count
    upload_state = advance_upload(scope, SessionResult, session_id, session_id, row_count)
    if upload_state == UPLOAD_DONE:
        device_clock = measure_device_clock(body.device_time, scope.now)
        scan_session = ScanSession(id=session_id, **fields.model_dump())
        scan_session.source_sessions = to_jsonable_python(fields.source_sessions)
        scan_session.clock_offset_ms = device_clock.offset_ms
        scan_session.clock_latest_time = device_clock.latest_time
        publish_results(scope, scan_session)
    return upload_state


def update_results(scope: AccountScope, session_id: UUID, body: ResultUpdateBody) -> None:
    if scope.republish_deletion("scanSession", session_id):
        return
    scan_session = scope.get_record(ScanSession, session_id)
    if body.revision <= scan_session.revision:
        return
    if body.revision != scan_session.revision + 1:
        raise UploadConflictError(
            f"revision must be {scan_session.revision + 1}, received {body.revision}."
        )

    replace_result_rows(scope, session_id, body)
    scan_session.revision = body.revision
    scan_session.clock_latest_time = measure_device_clock(body.device_time, scope.now).latest_time
    publish_results(scope, scan_session)


def replace_result_rows(scope: AccountScope, session_id: UUID, body: ResultUpdateBody) -> None:
    rows = [EMPTY_RESULT | row for row in body.columns.list_rows()]
    stored_rows = scope.database.execute(
        select(SessionResult.epc, SessionResult.row_index).where(
            SessionResult.row_set_id == session_id,
            SessionResult.epc.in_(body.columns.epc),
        )
    )
    indexes_by_epc = dict(stored_rows.all())
    if len(indexes_by_epc) != len(rows):
        raise UploadConflictError("Each row must have a different EPC of the session's results.")
    scope.database.execute(
        update(SessionResult),
        [row | {"row_set_id": session_id, "row_index": indexes_by_epc[row["epc"]]} for row in rows],
    )


def read_results(scope: AccountScope, session_id: UUID, revision: int, offset: int) -> ResultChunk:
    if scope.get_record(ScanSession, session_id).revision != revision:
        raise RecordNotFoundError(f"Revision {revision} of session {session_id} is not current.")
    columns = read_columns(scope, SessionResult, ResultColumns, session_id, offset)
    return ResultChunk.model_construct(columns=columns)


def delete_session(scope: AccountScope, session_id: UUID) -> None:
    scan_session = scope.find_record(ScanSession, session_id)
    if scan_session is not None:
        scope.database.delete(scan_session)
        delete_row_set(scope, session_id)
    scope.publish_deletion("scanSession", session_id)
