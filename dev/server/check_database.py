"""Exits with a one-line message when the PostgreSQL server of DATABASE_URL refuses a connection."""

import sys

from clearway.errors import StartupError
from dev.server.database import get_database_url, open_maintenance_connection


def main() -> None:
    try:
        with open_maintenance_connection(get_database_url()):
            pass
    except StartupError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
