from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from callwrap.auth.codes import CodeSender
from callwrap.auth.rate_limits import RateLimiter, get_client_network
from callwrap.auth.sessions import Principal, authenticate_access_token
from callwrap.context import Context
from callwrap.errors import ApiError, build_unauthorized_error

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise build_unauthorized_error("The Authorization header must hold a bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_principal(access_token: BearerToken, context: Context) -> Principal:
    with context.database.begin() as db:
        return authenticate_access_token(db, access_token, context.settings.token_secret)


AnyPrincipal = Annotated[Principal, Depends(get_principal)]


def get_verified_principal(access_token: BearerToken, context: Context) -> Principal:
    principal = get_principal(access_token, context)
    if not principal.is_verified:
        raise ApiError(403, "email_unverified", "The account's email is not verified")
    return principal


VerifiedPrincipal = Annotated[Principal, Depends(get_verified_principal)]


async def get_rate_limiter(request: Request, context: Context) -> RateLimiter:
    host = request.client.host if request.client else ""
    return RateLimiter(get_client_network(host), context.settings.client_rate_limit)


ClientRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]


async def get_code_sender(
    rate_limiter: ClientRateLimiter, background_tasks: BackgroundTasks, context: Context
) -> CodeSender:
    return CodeSender(
        rate_limiter, lambda mail: background_tasks.add_task(context.mailer.send_mail, mail)
    )


ClientCodeSender = Annotated[CodeSender, Depends(get_code_sender)]
