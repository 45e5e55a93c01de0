import secrets

from fastapi import APIRouter, Depends, Request

from callwrap.billing.schemas import BillingEvent, PlanCatalog
from callwrap.billing.service import PLANS, record_event
from callwrap.context import Context, get_context
from callwrap.errors import build_unauthorized_error
from callwrap.routes.dependencies import (
    Credentials,
    bearer_scheme,
    create_route_class,
    get_bearer_token,
    get_verified_principal,
)


async def check_webhook_secret(request: Request, credentials: Credentials) -> None:
    context = await get_context(request)
    webhook_secret = context.settings.billing_webhook_secret.get_secret_value()
    if not secrets.compare_digest(get_bearer_token(credentials).encode(), webhook_secret.encode()):
        raise build_unauthorized_error("The bearer token is not BILLING_WEBHOOK_SECRET")


router = APIRouter(prefix="/billing", tags=["billing"])
webhook_router = APIRouter(
    prefix="/billing",
    tags=["billing"],
    dependencies=[Depends(bearer_scheme)],
    route_class=create_route_class(check_webhook_secret),
)


@router.get("/plans", dependencies=[Depends(get_verified_principal)])
def get_plans(context: Context) -> PlanCatalog:
    return PlanCatalog(plans=PLANS, checkout_url=context.settings.checkout_url)


@webhook_router.post("/events", status_code=204)
def receive_event(event: BillingEvent, context: Context) -> None:
    with context.database.begin() as db:
        record_event(db, event)
