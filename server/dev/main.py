from functools import partial

from fastapi import FastAPI

from callwrap.account.schemas import AuthProvider
from callwrap.mail import send_smtp_mail
from callwrap.main import create_app
from dev.identity import verify_fake_token
from dev.router import router
from dev.settings import DevSettings


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    verifiers = {AuthProvider.APPLE: verify_fake_token, AuthProvider.GOOGLE: verify_fake_token}
    app = create_app(settings, verifiers, partial(send_smtp_mail, settings))
    app.include_router(router)
    return app
