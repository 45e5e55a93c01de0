from datetime import timedelta
from uuid import uuid4

from callwrap.clock import get_now
from callwrap.schemas import format_instant
from tests.support.accounts import build_auth_headers

WEBHOOK_SECRET = "test-webhook-secret-of-32-characters"


def build_invoice(user, **overrides):
    return {
        "id": str(uuid4()),
        "userId": user.id,
        "occurredAt": format_instant(get_now()),
        "type": "invoice_paid",
        "plan": "annual",
        "periodEnd": format_instant(get_now() + timedelta(days=365)),
        **overrides,
    }


def post_billing_event(client, event, secret=WEBHOOK_SECRET):
    return client.post("/billing/events", json=event, headers=build_auth_headers(secret))
