import json

from callwrap.auth.identity import Identity, build_invalid_token_error


def verify_fake_token(token: str, _nonce: str | None) -> Identity:
    """Accept the unsigned JSON `{"sub", "email"?, "name"?}` that the app's fake providers send."""
    try:
        claims = json.loads(token)
        return Identity(
            subject=claims["sub"],
            email=claims.get("email"),
            is_email_trusted=True,
            display_name=claims.get("name") or "",
        )
    except (KeyError, TypeError, ValueError) as error:
        raise build_invalid_token_error("expected a JSON object with sub") from error
