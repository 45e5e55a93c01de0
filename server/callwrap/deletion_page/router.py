"""The web page that deletes an account without the app, as Google Play requires."""

import secrets
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, TypeAdapter, ValidationError

from callwrap.account.service import find_user, lock_emails
from callwrap.account_deletion import delete_user
from callwrap.auth.codes import (
    CodeBinding,
    CodePurpose,
    consume_code,
    count_code_attempt,
    issue_code,
)
from callwrap.auth.schemas import Email, TypedCode
from callwrap.context import Context
from callwrap.database import translate_database_errors
from callwrap.deletion_page.rendering import render_page
from callwrap.errors import ApiError
from callwrap.routes.dependencies import ClientCodeSender, ClientRateLimiter
from callwrap.schemas import Text

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)

router = APIRouter(prefix="/delete-account", include_in_schema=False)


class DeletionForm(BaseModel):
    """The first step sends `email`. The second adds its code and the token that it is bound to."""

    email: Text = ""
    token: Text = ""
    code: TypedCode = ""


def bind_deletion_code(email: str, token: str) -> CodeBinding:
    try:
        return CodeBinding(CodePurpose.DELETE_ACCOUNT, EMAIL_ADAPTER.validate_python(email), token)
    except ValidationError as error:
        raise ApiError(400, "invalid_email", "email is not an email address") from error


def request_deletion(email: str, code_sender: ClientCodeSender, context: Context) -> HTMLResponse:
    """Stores a code for an unknown address too, so that no response tells the two apart."""
    try:
        binding = bind_deletion_code(email, secrets.token_urlsafe())
        with translate_database_errors(), context.database.begin() as db:
            lock_emails(db, binding.email)
            issue_code(db, binding, find_user(db, binding.email), code_sender)
    except ApiError as error:
        return render_page("email", error, email=email)
    return render_page("code", email=binding.email, token=binding.requester)


def confirm_deletion(
    form: DeletionForm,
    rate_limiter: ClientRateLimiter,
    background_tasks: BackgroundTasks,
    context: Context,
) -> HTMLResponse:
    try:
        binding = bind_deletion_code(form.email, form.token)
        with translate_database_errors():
            with context.database.begin() as db:
                count_code_attempt(db, binding, rate_limiter)
            with context.database.begin() as db:
                lock_emails(db, binding.email)
                user = consume_code(db, binding, form.code)
                delete_user(db, user.id, background_tasks, context)
    except ApiError as error:
        return render_page("code", error, email=form.email, token=form.token)
    return render_page("deleted", email=binding.email)


@router.get("")
async def show_form() -> HTMLResponse:
    return render_page("email", email="")


@router.post("")
def submit_form(
    form: Annotated[DeletionForm, Form()],
    code_sender: ClientCodeSender,
    background_tasks: BackgroundTasks,
    context: Context,
) -> HTMLResponse:
    if form.token:
        return confirm_deletion(form, code_sender.rate_limiter, background_tasks, context)
    return request_deletion(form.email, code_sender, context)
