from uuid import uuid4

PDF_BYTES = b"%PDF-1.7\n" + bytes(range(256))


def post_file(client, user, content=PDF_BYTES, file_id=None, name="sheet.jpg"):
    return client.post(
        "/files",
        data={"id": file_id or str(uuid4())},
        files={"file": (name, content, "image/jpeg")},
        headers=user.auth_headers,
    )


def upload_file(client, user, content=PDF_BYTES):
    """Upload `content` and return its file id."""
    file_id = str(uuid4())
    post_file(client, user, content, file_id).raise_for_status()
    return file_id


def get_file(client, user, file_id):
    return client.get(f"/files/{file_id}", headers=user.auth_headers)


def list_file_names(settings):
    return [path.name for path in settings.files_directory.rglob("*") if path.is_file()]
