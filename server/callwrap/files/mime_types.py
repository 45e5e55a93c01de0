from pathlib import Path

import filetype
from filetype.types import archive, image

from callwrap.errors import ApiError

HEADER_BYTES = 256
IMAGE_TYPES = (image.Jpeg(), image.Png(), image.Heic(), image.Webp())
# `filetype` does not know the brand of 10-bit HEIC images.
TEN_BIT_HEIC_SIGNATURE = b"ftypheix"
BOX_SIZE_BYTES = 4


def detect_mime_type(path: Path) -> str:
    """Detect the type from the content, or raise a 415 error."""
    with path.open("rb") as file:
        header = file.read(HEADER_BYTES)
    if header.startswith(TEN_BIT_HEIC_SIGNATURE, BOX_SIZE_BYTES):
        return "image/heic"
    # Some web portals write blank lines before the PDF signature, which viewers accept.
    if archive.Pdf().match(header.lstrip()):
        return "application/pdf"
    file_type = filetype.match(header, IMAGE_TYPES)
    if file_type is None:
        raise ApiError(415, "unsupported_file_type", "file must be JPEG, PNG, HEIC, WebP or PDF")
    return str(file_type.mime)
