"""The fictional operators of the development database."""

from clearway.documents.enums import DocumentType
from clearway.drones.enums import ClassMark
from clearway.drones.schemas import DroneRequest
from clearway.operators.enums import OperatorStatus, OperatorType
from dev.server.seed.models import SampleDocument, SampleOperator, SamplePilot

APPROVER_EMAIL = "approver@example.org"

SURVEY_DRONE = DroneRequest(
    name="Survey One",
    manufacturer="DJI",
    model="Mavic 3 Enterprise",
    serial="SAMPLE0M3E24017",
    class_mark=ClassMark.C2,
    mass_g=1050,
    remote_id="SMPLA0M3E24017",
)
MINI_DRONE = DroneRequest(
    name="Mini",
    manufacturer="DJI",
    model="Mini 4 Pro",
    serial="SAMPLE0M4P31552",
    class_mark=ClassMark.C0,
    mass_g=249,
)
LIDAR_DRONE = DroneRequest(
    name="Lidar",
    manufacturer="DJI",
    model="Matrice 350 RTK",
    serial="SAMPLE0M3508841",
    class_mark=ClassMark.C3,
    mass_g=9200,
    remote_id="SMPLA0M3508841",
)

REGISTRATION = SampleDocument(DocumentType.OPERATOR_REGISTRATION, days_until_expiry=419)
INSURANCE = SampleDocument(DocumentType.INSURANCE, days_until_expiry=240)
COMPETENCY = SampleDocument(DocumentType.PILOT_COMPETENCY, days_until_expiry=1250)

ORG_PILOT = SamplePilot(
    email="pilot@example.org",
    name="Sample Pilot",
    phone="+352 000 000 102",
    cert_no="LUX-RP-sample000102",
    cert_days_until_expiry=730,
    drone_names=(SURVEY_DRONE.name,),
)

ORGANIZATION = SampleOperator(
    type=OperatorType.ORGANIZATION,
    legal_name="Sample Surveys",
    registration_no="LUX0sample00000x",
    status=OperatorStatus.ACTIVE,
    owner=SamplePilot(
        email="admin@example.org",
        name="Sample Admin",
        phone="+352 000 000 101",
        cert_no="LUX-RP-sample000101",
        cert_days_until_expiry=COMPETENCY.days_until_expiry,
    ),
    drones=(SURVEY_DRONE, MINI_DRONE, LIDAR_DRONE),
    documents=(
        SampleDocument(DocumentType.INSURANCE, days_until_expiry=18),
        REGISTRATION,
        COMPETENCY,
        SampleDocument(DocumentType.AUTHORISATION, days_until_expiry=-40),
    ),
    pilots=(
        ORG_PILOT,
        SamplePilot(
            email="inspector@example.org",
            name="Sample Inspector",
            phone="+352 000 000 103",
            cert_no="LUX-RP-sample000103",
            cert_days_until_expiry=12,
            drone_names=(SURVEY_DRONE.name, LIDAR_DRONE.name),
        ),
    ),
    invited_emails=("invitee@example.org",),
)

INDIVIDUAL = SampleOperator(
    type=OperatorType.INDIVIDUAL,
    legal_name="Sample Photographer",
    registration_no="LUX0sample00002k",
    status=OperatorStatus.ACTIVE,
    owner=SamplePilot(
        email="individual@example.org",
        name="Sample Photographer",
        phone="+352 000 000 201",
        cert_no="LUX-RP-sample000201",
        cert_days_until_expiry=COMPETENCY.days_until_expiry,
    ),
    drones=(MINI_DRONE,),
    documents=(INSURANCE, REGISTRATION, COMPETENCY),
)

SUBMITTED_ORGANIZATION = SampleOperator(
    type=OperatorType.ORGANIZATION,
    legal_name="Sample Agriculture",
    registration_no="LUX0sample00003d",
    status=OperatorStatus.SUBMITTED,
    owner=SamplePilot(
        email="agriculture@example.org",
        name="Sample Agronomist",
        phone="+352 000 000 301",
        cert_no="LUX-RP-sample000301",
        cert_days_until_expiry=COMPETENCY.days_until_expiry,
    ),
    drones=(SURVEY_DRONE,),
    documents=(INSURANCE, REGISTRATION, COMPETENCY),
)

SUBMITTED_INDIVIDUAL = SampleOperator(
    type=OperatorType.INDIVIDUAL,
    legal_name="Sample Hobbyist",
    registration_no="LUX0sample00004p",
    status=OperatorStatus.SUBMITTED,
    owner=SamplePilot(
        email="hobbyist@example.org",
        name="Sample Hobbyist",
        phone="+352 000 000 401",
        cert_no="LUX-RP-sample000401",
        cert_days_until_expiry=1600,
    ),
    drones=(MINI_DRONE,),
    documents=(SampleDocument(DocumentType.INSURANCE, days_until_expiry=-9), REGISTRATION),
)

OPERATORS = (ORGANIZATION, INDIVIDUAL, SUBMITTED_ORGANIZATION, SUBMITTED_INDIVIDUAL)
