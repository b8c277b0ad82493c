import pytest

from tests.support.push_relay import run_push_relay


@pytest.fixture(scope="module")
def push_relay():
    with run_push_relay() as relay:
        yield relay
