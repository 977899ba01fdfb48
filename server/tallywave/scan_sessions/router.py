from uuid import UUID

from fastapi import APIRouter

from tallywave.limits import MAX_CHUNK_ROW_COUNT
from tallywave.row_sets.schemas import RowLimit, RowOffset, UploadState
from tallywave.scan_sessions import service
from tallywave.scan_sessions.models import ScanSession
from tallywave.scan_sessions.schemas import (
    ResultChunk,
    ResultUpdateBody,
    ScanSessionRecord,
    SessionSaveBody,
)
from tallywave.sync.dependencies import ReadScopeDep, ScopeDep, WriteScopeDep
from tallywave.sync.errors import RECORD_ERRORS, UPLOAD_ERRORS
from tallywave.sync.schemas import Count

router = APIRouter(prefix="/sessions", tags=["sessions"], responses=RECORD_ERRORS)


@router.get("")
def get_sessions(scope: ScopeDep) -> list[ScanSessionRecord]:
    return [ScanSessionRecord.model_validate(row) for row in scope.list_records(ScanSession)]


@router.put("/{session_id}", responses=UPLOAD_ERRORS)
def save_session(session_id: UUID, body: SessionSaveBody, scope: WriteScopeDep) -> UploadState:
    """Stores a finished session or a later revision of it, once all results have been uploaded."""
    return service.save_session(scope, session_id, body)


@router.delete("/{session_id}", status_code=204)
def delete_session(session_id: UUID, scope: WriteScopeDep) -> None:
    service.delete_session(scope, session_id)


@router.put("/{session_id}/chunks/{offset}", responses=UPLOAD_ERRORS)
def upload_results(
    session_id: UUID, offset: RowOffset, revision: Count, body: ResultChunk, scope: ScopeDep
) -> UploadState:
    return service.append_results(scope, session_id, revision, offset, body.columns)


@router.patch("/{session_id}/results", status_code=204, responses=UPLOAD_ERRORS)
def update_results(session_id: UUID, body: ResultUpdateBody, scope: WriteScopeDep) -> None:
    service.update_results(scope, session_id, body)


@router.get("/{session_id}/results", response_model_exclude_unset=True)
def get_results(
    session_id: UUID,
    revision: Count,
    scope: ReadScopeDep,
    offset: RowOffset = 0,
    limit: RowLimit = MAX_CHUNK_ROW_COUNT,
) -> ResultChunk:
    """Answers 404 unless `revision` is current, so that a download never mixes two revisions."""
    return service.read_results(scope, session_id, revision, offset, limit)
