"""The environment variables that production requires and the development server supplies."""

import secrets
from pathlib import Path

# Every end-to-end test requests its codes from the loopback address.
CODE_REQUESTS_PER_ADDRESS = 100_000
# Tests and benchmarks send all their load from one address and a few sessions.
REQUESTS_PER_MINUTE = 10_000_000


def create_environment(data_directory: Path, smtp_port: int) -> dict[str, str]:
    return {
        "CLEARWAY_SIGNING_SECRET": _get_or_create_secret(data_directory / "signing-secret"),
        "CLEARWAY_UPLOAD_DIRECTORY": str(data_directory / "uploads"),
        "CLEARWAY_SMTP_HOST": "127.0.0.1",
        "CLEARWAY_SMTP_PORT": str(smtp_port),
        "CLEARWAY_SMTP_SECURITY": "none",
        "CLEARWAY_SMTP_USERNAME": "",
        "CLEARWAY_MAIL_FROM": "Clearway <clearway@example.org>",
        "CLEARWAY_CODE_REQUESTS_PER_ADDRESS": str(CODE_REQUESTS_PER_ADDRESS),
        "CLEARWAY_REQUESTS_PER_ADDRESS": str(REQUESTS_PER_MINUTE),
        "CLEARWAY_REQUESTS_PER_SESSION": str(REQUESTS_PER_MINUTE),
    }


def _get_or_create_secret(path: Path) -> str:
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_hex())
    return path.read_text()
