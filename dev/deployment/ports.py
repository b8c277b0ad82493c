import socket

LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])
