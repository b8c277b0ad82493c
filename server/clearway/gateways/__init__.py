"""The server's interfaces to the outside world. An entry point passes them to `create_app`."""

from dataclasses import dataclass

from clearway.gateways.clock import Clock


@dataclass(frozen=True)
class Gateways:
    clock: Clock
