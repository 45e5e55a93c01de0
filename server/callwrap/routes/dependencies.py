from collections.abc import Awaitable, Callable, Coroutine
from typing import Annotated, Any

from fastapi import BackgroundTasks, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from callwrap.auth.access_tokens import (
    Principal,
    TokenClaims,
    authenticate_session,
    authenticate_verified_session,
    decode_access_token,
)
from callwrap.auth.codes import CodeSender
from callwrap.auth.rate_limits import RateLimiter, get_client_network
from callwrap.context import Context, get_context
from callwrap.errors import build_unauthorized_error

bearer_scheme = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]
CredentialCheck = Callable[[Request, Credentials], Awaitable[object]]


def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise build_unauthorized_error("The Authorization header must hold a bearer token")
    return credentials.credentials


def create_route_class(check_credentials: CredentialCheck) -> type[APIRoute]:
    """FastAPI reads a declared body before any dependency. These routes authenticate first."""

    class AuthenticatedRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
            handle_request = super().get_route_handler()

            async def handle_authenticated_request(request: Request) -> Response:
                await check_credentials(request, await bearer_scheme(request))
                return await handle_request(request)

            return handle_authenticated_request

    return AuthenticatedRoute


async def get_token_claims(request: Request, credentials: Credentials) -> TokenClaims:
    context = await get_context(request)
    return decode_access_token(get_bearer_token(credentials), context.settings.token_secret)


Claims = Annotated[TokenClaims, Depends(get_token_claims)]
AccessTokenRoute = create_route_class(get_token_claims)


def get_principal(claims: Claims, context: Context) -> Principal:
    with context.database.begin() as db:
        user = authenticate_session(db, claims.session_id)
    return Principal(claims.session_id, user.id, user.email)


AnyPrincipal = Annotated[Principal, Depends(get_principal)]


def get_verified_principal(claims: Claims, context: Context) -> Principal:
    with context.database.begin() as db:
        user = authenticate_verified_session(db, claims.session_id)
    return Principal(claims.session_id, user.id, user.email)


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
