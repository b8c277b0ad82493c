from clearway.settings import Settings
from tests.support.factories import write_country_config

ACCOUNT_ENVIRONMENT = {
    "CLEARWAY_SIGNING_SECRET": "s" * 32,
    "CLEARWAY_UPLOAD_DIRECTORY": "uploads",
    "CLEARWAY_SMTP_HOST": "127.0.0.1",
    "CLEARWAY_MAIL_FROM": "Clearway <no-reply@example.org>",
}


def create_settings(database_url, directory):
    return Settings(
        **ACCOUNT_ENVIRONMENT | {"CLEARWAY_UPLOAD_DIRECTORY": directory / "uploads"},
        database_url=database_url,
        country_config_path=write_country_config(directory),
        code_requests_per_address=8,
    )
