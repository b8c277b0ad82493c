"""Descriptions of sample records. Expiry dates are relative to the day of seeding."""

from dataclasses import dataclass
from typing import Literal

from clearway.documents.enums import DocumentType
from clearway.drones.schemas import DroneRequest
from clearway.operators.enums import OperatorStatus, OperatorType


@dataclass(frozen=True)
class SampleDocument:
    type: DocumentType
    days_until_expiry: int


@dataclass(frozen=True)
class SamplePilot:
    email: str
    name: str
    phone: str
    cert_no: str
    cert_days_until_expiry: int
    drone_names: tuple[str, ...] = ()


@dataclass(frozen=True)
class SampleOperator:
    type: OperatorType
    legal_name: str
    registration_no: str
    status: Literal[OperatorStatus.SUBMITTED, OperatorStatus.ACTIVE]
    owner: SamplePilot
    drones: tuple[DroneRequest, ...] = ()
    documents: tuple[SampleDocument, ...] = ()
    pilots: tuple[SamplePilot, ...] = ()
    invited_emails: tuple[str, ...] = ()
