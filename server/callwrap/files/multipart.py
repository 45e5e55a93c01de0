"""Streams an upload. Starlette's parser would spool it to the system's temporary directory."""

from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header

from callwrap.errors import ApiError, build_body_error
from callwrap.files.schemas import UploadFields

MAX_PART_COUNT = 10
MAX_TEXT_FIELD_BYTES = 1000
FILE_PART_NAME = "file"


class UploadReader:
    """Ignores every declared charset, because the only text that it needs is a UUID."""

    def __init__(self, request: Request) -> None:
        self._request = request
        self._header_name = b""
        self._header_value = b""
        self._part_name = ""
        self._text_by_part_name: dict[str, str] = {}
        self._file_chunks: list[bytes] = []
        self._is_complete = False

    async def stream_file(self) -> AsyncIterator[bytes]:
        """Read the whole body, and yield the content of its file part."""
        try:
            parser = self._create_parser()
            async for chunk in self._request.stream():
                await run_in_threadpool(parser.write, chunk)
                yield b"".join(self._file_chunks)
                self._file_chunks.clear()
            if not self._is_complete:
                raise FormParserError("The closing boundary is missing")
            if FILE_PART_NAME not in self._text_by_part_name:
                raise FormParserError(f"The part {FILE_PART_NAME} is missing")
        except FormParserError as error:
            raise ApiError(400, "invalid_multipart", str(error)) from error

    def get_file_id(self) -> UUID:
        """Call this after `stream_file`: the id may follow the file."""
        try:
            return UploadFields.model_validate(self._text_by_part_name).id
        except ValidationError as error:
            raise build_body_error(error) from error

    def _create_parser(self) -> MultipartParser:
        media_type, options = parse_options_header(self._request.headers.get("Content-Type"))
        if media_type.lower() != b"multipart/form-data" or not options.get(b"boundary"):
            raise FormParserError("Content-Type must be multipart/form-data with a boundary")
        return MultipartParser(
            options[b"boundary"],
            {
                "on_part_begin": self._begin_part,
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._end_header,
                "on_headers_finished": self._register_part,
                "on_part_data": self._append_part_data,
                "on_end": self._end_body,
            },
        )

    def _begin_part(self) -> None:
        self._part_name = ""

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _end_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _disposition, options = parse_options_header(self._header_value)
            self._part_name = options.get(b"name", b"").decode("latin-1")
        self._header_name = self._header_value = b""

    def _register_part(self) -> None:
        names = self._text_by_part_name.keys()
        if self._part_name in names or len(names) == MAX_PART_COUNT:
            raise FormParserError(f"Expected at most {MAX_PART_COUNT} parts, with distinct names")
        self._text_by_part_name[self._part_name] = ""

    def _append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._part_name == FILE_PART_NAME:
            self._file_chunks.append(data[start:end])
            return
        self._text_by_part_name[self._part_name] += data[start:end].decode("latin-1")
        if len(self._text_by_part_name[self._part_name]) > MAX_TEXT_FIELD_BYTES:
            raise FormParserError(f"A text part must be at most {MAX_TEXT_FIELD_BYTES} bytes")

    def _end_body(self) -> None:
        self._is_complete = True
