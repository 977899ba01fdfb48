from uuid import UUID

from fastapi import APIRouter

from tallywave.row_sets.schemas import RowOffset, UploadState
from tallywave.row_sets.service import append_chunk
from tallywave.scan_sessions import service
from tallywave.scan_sessions.models import ScanSession, SessionResult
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
    """Creates a finished session, once all of its results have been uploaded."""
    return service.save_session(scope, session_id, body)


@router.delete("/{session_id}", status_code=204)
def delete_session(session_id: UUID, scope: WriteScopeDep) -> None:
    service.delete_session(scope, session_id)


@router.put("/{session_id}/chunks/{chunk_index}", status_code=204, responses=UPLOAD_ERRORS)
def upload_results(
    session_id: UUID, chunk_index: Count, body: ResultChunk, scope: ScopeDep
) -> None:
    append_chunk(scope, SessionResult, session_id, chunk_index, body.columns)


@router.patch("/{session_id}/results", status_code=204, responses=UPLOAD_ERRORS)
def update_results(session_id: UUID, body: ResultUpdateBody, scope: WriteScopeDep) -> None:
    service.update_results(scope, session_id, body)


@router.get("/{session_id}/results", response_model_exclude_unset=True)
def get_results(
    session_id: UUID, revision: Count, scope: ReadScopeDep, offset: RowOffset = 0
) -> ResultChunk:
    """Answers 404 unless `revision` is current, so that a download never mixes two revisions."""
    return service.read_results(scope, session_id, revision, offset)
