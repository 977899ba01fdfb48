from dataclasses import replace
from uuid import UUID, uuid5

from pydantic_core import to_jsonable_python

from tallywave.row_sets.chunks import replace_rows
from tallywave.row_sets.schemas import UPLOAD_DONE, UploadState
from tallywave.row_sets.service import (
    advance_upload,
    append_chunk,
    delete_row_sets,
    get_row_set,
    read_chunk,
)
from tallywave.scan_sessions.models import ScanSession
from tallywave.scan_sessions.schemas import (
    ResultChunk,
    ResultColumns,
    ResultUpdateBody,
    SessionSaveBody,
)
from tallywave.sync.device_clock import DeviceClock, measure_device_clock
from tallywave.sync.errors import RecordNotFoundError, UploadConflictError
from tallywave.sync.quota import require_free_space
from tallywave.sync.scope import AccountScope


def derive_upload_id(session_id: UUID, revision: int) -> UUID:
    """After a restore, two phones can upload different revisions of a session at once."""
    return uuid5(session_id, str(revision))


def choose_device_clock(
    scope: AccountScope, scan_session: ScanSession | None, body: SessionSaveBody
) -> DeviceClock:
    if body.device_clock is not None:
        return DeviceClock(**body.device_clock.model_dump())
    device_clock = measure_device_clock(body, scope.now)
    if scan_session is None:
        return device_clock
    # The phone's clock can have been corrected since it made the reads.
    return replace(device_clock, offset_ms=scan_session.clock_offset_ms)


def publish_revision(
    scope: AccountScope, scan_session: ScanSession, body: SessionSaveBody, device_clock: DeviceClock
) -> None:
    scan_session.set_fields(body.scan_session.model_dump())
    scan_session.source_sessions = to_jsonable_python(body.scan_session.source_sessions)
    scan_session.device_clock = device_clock
    scope.publish_row(scan_session)


def save_session(scope: AccountScope, session_id: UUID, body: SessionSaveBody) -> UploadState:
    if scope.republish_deletion("scanSession", session_id):
        return UPLOAD_DONE
    fields = body.scan_session
    scan_session = scope.find_record(ScanSession, session_id)
    if scan_session is not None and fields.revision <= scan_session.revision:
        scope.publish_row(scan_session)
        return UPLOAD_DONE

    row_set_id = derive_upload_id(session_id, fields.revision)
    upload_state = advance_upload(scope, "result", row_set_id, session_id, fields.row_count)
    if upload_state == UPLOAD_DONE:
        device_clock = choose_device_clock(scope, scan_session, body)
        scan_session = scan_session or ScanSession(id=session_id, row_set_id=row_set_id)
        previous_row_set_id, scan_session.row_set_id = scan_session.row_set_id, row_set_id
        publish_revision(scope, scan_session, body, device_clock)
        if previous_row_set_id != row_set_id:
            delete_row_sets(scope, id=previous_row_set_id)
    return upload_state


def append_results(
    scope: AccountScope, session_id: UUID, revision: int, offset: int, columns: ResultColumns
) -> UploadState:
    return append_chunk(scope, "result", derive_upload_id(session_id, revision), offset, columns)


def update_results(scope: AccountScope, session_id: UUID, body: ResultUpdateBody) -> None:
    if scope.republish_deletion("scanSession", session_id):
        return
    fields = body.scan_session
    scan_session = scope.get_record(ScanSession, session_id)
    if fields.revision <= scan_session.revision:
        scope.publish_row(scan_session)
        return
    if fields.revision != scan_session.revision + 1:
        raise UploadConflictError(
            f"revision must be {scan_session.revision + 1}, received {fields.revision}."
        )
    added_row_count = sum(index >= scan_session.row_count for index in body.row_indexes)
    if scan_session.row_count + added_row_count < fields.row_count:
        raise UploadConflictError("rowIndexes must include every row that the results gain.")

    require_free_space(scope)
    row_set = get_row_set(scope, "result", scan_session.row_set_id, should_lock=True)
    columns = body.columns.values_by_name
    replace_rows(scope.database, row_set, body.row_indexes, columns, fields.row_count)
    publish_revision(scope, scan_session, body, choose_device_clock(scope, scan_session, body))


def read_results(
    scope: AccountScope, session_id: UUID, revision: int, offset: int, limit: int
) -> ResultChunk:
    scan_session = scope.get_record(ScanSession, session_id)
    if scan_session.revision != revision:
        raise RecordNotFoundError(f"Revision {revision} of session {session_id} is not current.")
    columns = read_chunk(scope, "result", scan_session.row_set_id, offset, limit)
    return ResultChunk.model_construct(columns=ResultColumns.model_construct(None, **columns))


def delete_session(scope: AccountScope, session_id: UUID) -> None:
    scan_session = scope.find_record(ScanSession, session_id)
    if scan_session is not None:
        scope.database.delete(scan_session)
    delete_row_sets(scope, record_id=session_id)
    scope.publish_deletion("scanSession", session_id)
