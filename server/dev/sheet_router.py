"""A stand-in for the hosts of public spreadsheets. It never requests the URL that it is given."""

import asyncio
import csv
import io
import re
from urllib.parse import quote

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, Response

from tallywave.schemas import ApiModel

# Longer than the app's idle timeout.
SLOW_RESPONSE_DELAY_SECONDS = 20

# The ID in a Sheets URL or in a Drive URL, or the file name of a direct link.
SHEET_ID_PATTERN = re.compile(r"/d/(?:e/)?([\w-]+)|[?&]id=([\w-]+)|/([\w-]+)\.csv")

SIGN_IN_PAGE = "<!DOCTYPE html><html><body>Sign in to continue</body></html>"

# These IDs answer with an HTML page. Any other unknown ID answers with 404.
STATUS_CODES_BY_SHEET_ID = {
    "sign-in": 200,
    "private": 401,
    "no-download": 401,
    "deleted-tab": 400,
    "forbidden": 403,
    "deleted": 410,
    "unavailable": 503,
}
SLOW_SHEET_ID = "slow"
# Its export is refused, but it answers a viewer's query.
VIEW_ONLY_SHEET_ID = "no-download"


class Sheet(ApiModel):
    title: str
    tab_name: str = "Stock"
    rows: list[list[str | int | float | None]]


def export_sheet(sheet: Sheet) -> Response:
    """Answer as the CSV export of Google Sheets does."""
    content = io.StringIO()
    csv.writer(content).writerows(sheet.rows)
    file_name = quote(f"{sheet.title} - {sheet.tab_name}.csv")
    return Response(
        content.getvalue(),
        media_type="text/csv",
        headers={"Content-Disposition": f"attachment; filename*=UTF-8''{file_name}"},
    )


def create_sheet_router() -> APIRouter:
    router = APIRouter(prefix="/dev/sheets")
    sheets_by_id: dict[str, Sheet] = {}

    @router.get("/download")
    async def download_sheet(url: str) -> Response:
        match = SHEET_ID_PATTERN.search(url)
        sheet_id = "".join(match.groups("")) if match else ""
        if sheet_id == SLOW_SHEET_ID:
            await asyncio.sleep(SLOW_RESPONSE_DELAY_SECONDS)
        if sheet_id == VIEW_ONLY_SHEET_ID and "/gviz/tq" in url:
            return Response(media_type="text/csv")
        if sheet_id in sheets_by_id:
            return export_sheet(sheets_by_id[sheet_id])
        return HTMLResponse(SIGN_IN_PAGE, STATUS_CODES_BY_SHEET_ID.get(sheet_id, 404))

    @router.put("/{sheet_id}", status_code=204)
    def save_sheet(sheet_id: str, sheet: Sheet) -> None:
        sheets_by_id[sheet_id] = sheet

    @router.delete("/{sheet_id}", status_code=204)
    def delete_sheet(sheet_id: str) -> None:
        sheets_by_id.pop(sheet_id, None)

    return router
