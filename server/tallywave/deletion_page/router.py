"""The web page for deleting an account without the app, which Google Play requires."""

import json
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from pydantic import ValidationError

from tallywave.accounts.errors import CredentialsInvalidError, EmailInvalidError
from tallywave.accounts.passwords import HASH_SLOT
from tallywave.accounts.schemas import SignInBody
from tallywave.accounts.service import authenticate_account, delete_account
from tallywave.dependencies import DatabaseDep
from tallywave.errors import ApiError
from tallywave.limits import MAX_TEXT_LENGTH
from tallywave.rate_limits.dependencies import RateLimiterDep
from tallywave.rate_limits.service import RateLimitedError
from tallywave.schemas import Language

PAGE_DIRECTORY = Path(__file__).parent
STRINGS = json.loads((PAGE_DIRECTORY / "strings.json").read_bytes())
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}

FormText = Annotated[str, Form(max_length=MAX_TEXT_LENGTH)]

templates = Environment(
    loader=FileSystemLoader(PAGE_DIRECTORY), autoescape=True, undefined=StrictUndefined
)
router = APIRouter(prefix="/delete-account", include_in_schema=False)


def render_page(
    language: Language, *, email: str = "", error: ApiError | None = None, is_deleted: bool = False
) -> HTMLResponse:
    html = templates.get_template("page.html").render(
        strings=STRINGS, language=language, email=email, error=error, is_deleted=is_deleted
    )
    return HTMLResponse(html, error.status_code if error else 200, PAGE_HEADERS)


@router.get("")
def show_deletion_form(language: Language = "en") -> HTMLResponse:
    return render_page(language)


@router.post("", dependencies=[HASH_SLOT])
def submit_deletion_form(
    database: DatabaseDep,
    rate_limiter: RateLimiterDep,
    email: FormText = "",
    password: FormText = "",
    language: Language = "en",
) -> HTMLResponse:
    try:
        form = SignInBody(email=email, password=password)
        account = authenticate_account(database, rate_limiter, form.email, form.password)
    except (EmailInvalidError, ValidationError):
        return render_page(language, email=email, error=CredentialsInvalidError())
    except (CredentialsInvalidError, RateLimitedError) as error:
        return render_page(language, email=email, error=error)
    delete_account(database, account.id)
    return render_page(language, is_deleted=True)
