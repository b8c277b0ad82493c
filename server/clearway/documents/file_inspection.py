"""Validation of an uploaded file. The declared content type and extension are not trusted."""

import hashlib
import unicodedata
from dataclasses import dataclass
from pathlib import PureWindowsPath
from typing import BinaryIO

import filetype

from clearway.documents.enums import DocumentContentType
from clearway.errors import DomainError, ErrorCode

MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 255
DEFAULT_FILE_STEM = "document"
EXTENSIONS_BY_CONTENT_TYPE = {
    DocumentContentType.PDF: (".pdf",),
    DocumentContentType.JPEG: (".jpg", ".jpeg"),
    DocumentContentType.PNG: (".png",),
}


class FileTooLargeError(DomainError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.FILE_TOO_LARGE, f"file exceeds max_size_bytes={MAX_FILE_SIZE_BYTES}"
        )


@dataclass(frozen=True)
class FileMetadata:
    file_name: str
    content_type: DocumentContentType
    content_hash: str
    size_bytes: int


def inspect_file(file: BinaryIO, file_name: str) -> FileMetadata:
    """Validate `file` and rewind it. Blocks on I/O."""
    content = file.read(MAX_FILE_SIZE_BYTES + 1)
    file.seek(0)
    if not content:
        raise DomainError(ErrorCode.FILE_EMPTY, "file has size_bytes=0")
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise FileTooLargeError
    mime_type = filetype.guess_mime(content)
    if mime_type not in EXTENSIONS_BY_CONTENT_TYPE:
        raise DomainError(
            ErrorCode.UNSUPPORTED_FILE_TYPE, f"content_type={mime_type} is not PDF, JPEG or PNG"
        )
    content_type = DocumentContentType(mime_type)
    return FileMetadata(
        file_name=_sanitize_file_name(file_name, content_type),
        content_type=content_type,
        content_hash=hashlib.sha256(content).hexdigest(),
        size_bytes=len(content),
    )


def _sanitize_file_name(file_name: str, content_type: DocumentContentType) -> str:
    """Return a printable base name whose extension matches `content_type`."""
    printable_name = "".join(filter(str.isprintable, unicodedata.normalize("NFKC", file_name)))
    # PureWindowsPath splits at both kinds of slash.
    path = PureWindowsPath(printable_name.strip())
    extensions = EXTENSIONS_BY_CONTENT_TYPE[content_type]
    if path.suffix.lower() in extensions:
        stem, extension = path.stem, path.suffix
    else:
        stem, extension = path.name or DEFAULT_FILE_STEM, extensions[0]
    return stem[: MAX_FILE_NAME_LENGTH - len(extension)] + extension
