from dev.server.environment import create_environment


def get_signing_secret(data_directory):
    return create_environment(data_directory, smtp_port=8025)["CLEARWAY_SIGNING_SECRET"]


def test_signing_secret_survives_a_restart(tmp_path):
    assert get_signing_secret(tmp_path) == get_signing_secret(tmp_path)


def test_signing_secret_differs_between_data_directories(tmp_path):
    assert get_signing_secret(tmp_path / "first") != get_signing_secret(tmp_path / "second")
