"""Descriptions of sample records. Dates are relative to the day of seeding."""

from dataclasses import dataclass
from datetime import time, timedelta
from typing import Literal

from clearway.checks.area import Area
from clearway.checks.enums import Category
from clearway.documents.enums import DocumentType
from clearway.drones.schemas import DroneRequest
from clearway.operators.enums import OperatorStatus, OperatorType
from clearway.plans.enums import PlanStatus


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


@dataclass(frozen=True)
class SampleWindow:
    """Local times on the day that is `day_offset` days from today."""

    day_offset: int
    start: time
    end: time


@dataclass(frozen=True)
class SamplePlan:
    """`purpose` identifies the sample among the plans of its operator."""

    purpose: str
    status: PlanStatus
    window: SampleWindow
    area: Area
    max_height_m: int
    pilot: SamplePilot
    drone: DroneRequest
    category: Category = Category.OPEN
    notes: str = ""
    submission_age: timedelta = timedelta(hours=26)
    """Counted back from now, or from the start of a past flight."""
    decision_note: str | None = None
    messages: tuple[str, ...] = ()
    """The senders alternate, and the approver writes first."""
