import re

import pytest

from tests.support.accounts import get_account, get_wrong_code, post_refresh, request_reset_token
from tests.support.files import list_file_names, upload_file

PAGE_PATH = "/delete-account"


def submit_email(client, email):
    return client.post(PAGE_PATH, data={"email": email})


def read_hidden_fields(page):
    return dict(re.findall(r'name="(\w+)" type="hidden" value="([^"]*)"', page.text))


def submit_code(client, page, code):
    return client.post(PAGE_PATH, data=read_hidden_fields(page) | {"code": code})


def collect_anonymized_pages(client, email):
    """Return the status and text of the code form and of six wrong codes."""
    page = submit_email(client, email)
    token = read_hidden_fields(page)["token"]
    responses = [page, *(submit_code(client, page, "wrong") for _ in range(6))]
    return [
        (response.status_code, response.text.replace(email, "").replace(token, ""))
        for response in responses
    ]


def test_page_asks_for_email_without_session(client):
    assert 'type="email"' in client.get(PAGE_PATH).raise_for_status().text


def test_emailed_code_deletes_account_and_files(client, user, mailbox, settings):
    upload_file(client, user)
    page = submit_email(client, f" {user.email.upper()} ")

    result = submit_code(client, page, " ".join(mailbox.read_code(user.email)))

    assert "Your account was deleted" in result.text
    assert post_refresh(client, user.refresh_token).json()["code"] == "account_deleted"
    assert list_file_names(settings) == []


def test_wrong_code_keeps_account(client, user, mailbox):
    page = submit_email(client, user.email)

    result = submit_code(client, page, get_wrong_code(mailbox.read_code(user.email)))

    assert "Check the email and try again" in result.text
    assert get_account(client, user).status_code == 200


def test_password_reset_code_does_not_delete_account(client, user, mailbox):
    token = request_reset_token(client, user.email)
    form = {"email": user.email, "token": token, "code": mailbox.read_code(user.email)}

    assert client.post(PAGE_PATH, data=form).status_code == 400


def test_pages_do_not_reveal_whether_account_exists(client, user):
    assert collect_anonymized_pages(client, user.email) == collect_anonymized_pages(
        client, "unknown@example.com"
    )


def test_unknown_address_receives_no_mail(client, mailbox):
    submit_email(client, "unknown@example.com").raise_for_status()

    assert mailbox.mails == []


def test_sixth_code_in_an_hour_shows_rate_limit(client):
    pages = [submit_email(client, "actor@example.com") for _ in range(6)]

    assert [page.status_code for page in pages] == [200] * 5 + [429]
    assert "Try again in 60 min." in pages[-1].text


@pytest.mark.parametrize("field", ["email", "token"])
def test_submitted_text_is_escaped(client, field):
    page = client.post(PAGE_PATH, data={field: '"><script>'})

    assert 'value="&quot;&gt;&lt;script&gt;"' in page.text
