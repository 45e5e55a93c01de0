import secrets

from fastapi import APIRouter, Depends

from callwrap.auth.dependencies import BearerToken, get_verified_principal
from callwrap.billing.schemas import BillingEvent, PlanCatalog
from callwrap.billing.service import PLANS, record_event
from callwrap.context import Context
from callwrap.errors import build_unauthorized_error

router = APIRouter(prefix="/billing", tags=["billing"])


async def check_webhook_secret(bearer_token: BearerToken, context: Context) -> None:
    webhook_secret = context.settings.billing_webhook_secret.get_secret_value()
    if not secrets.compare_digest(bearer_token.encode(), webhook_secret.encode()):
        raise build_unauthorized_error("The bearer token is not BILLING_WEBHOOK_SECRET")


@router.get("/plans", dependencies=[Depends(get_verified_principal)])
def get_plans(context: Context) -> PlanCatalog:
    return PlanCatalog(plans=PLANS, checkout_url=context.settings.checkout_url)


@router.post("/events", status_code=204, dependencies=[Depends(check_webhook_secret)])
def receive_event(event: BillingEvent, context: Context) -> None:
    with context.database.begin() as db:
        record_event(db, event)
