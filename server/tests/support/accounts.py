import re

PASSWORD = "correct horse battery"
OTHER_PASSWORD = "a different password"


class FakeMailbox:
    def __init__(self):
        self.mails = []
        self.is_reachable = True

    def deliver_mail(self, mail):
        if not self.is_reachable:
            raise ConnectionRefusedError("The SMTP server is unreachable")
        self.mails.append(mail)

    def read_code(self, email):
        latest_mail = [mail for mail in self.mails if mail.recipient == email][-1]
        return re.search(r"\b\d{6}\b", latest_mail.body).group()


class SignedInUser:
    """The account and tokens in a successful sign-in response."""

    def __init__(self, response):
        session = response.raise_for_status().json()
        self.account = session["account"]
        self.id = self.account["id"]
        self.email = self.account["email"]
        self.access_token = session["accessToken"]
        self.refresh_token = session["refreshToken"]

    @property
    def auth_headers(self):
        return build_auth_headers(self.access_token)


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def post_sign_up(client, email, password=PASSWORD, **fields):
    body = {"mode": "sign_up", "email": email, "password": password, **fields}
    return client.post("/auth/email", json=body)


def post_sign_in(client, email, password=PASSWORD):
    return client.post(
        "/auth/email", json={"mode": "sign_in", "email": email, "password": password}
    )


def post_verify(client, user, code, email=None):
    body = {"email": email or user.email, "code": code}
    return client.post("/auth/verify", json=body, headers=user.auth_headers)


def post_resend(client, user):
    return client.post("/auth/verify/resend", headers=user.auth_headers)


def post_change_email(client, user, email):
    return client.post("/auth/change-email", json={"email": email}, headers=user.auth_headers)


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def post_sign_out(client, user):
    return client.post("/auth/sign-out", json={"refreshToken": user.refresh_token})


def post_password_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def request_reset_token(client, email):
    return post_password_reset(client, email).raise_for_status().json()["resetToken"]


def post_reset_confirmation(client, reset_token, email, code):
    body = {"resetToken": reset_token, "email": email, "code": code, "password": OTHER_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def get_account(client, user):
    return client.get("/account", headers=user.auth_headers)


def renew_access_token(client, user):
    user.access_token = post_refresh(client, user.refresh_token).json()["accessToken"]
