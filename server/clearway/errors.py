"""Exception classes and the API's error body."""

from collections.abc import Mapping, Sequence
from enum import StrEnum
from http import HTTPStatus
from uuid import UUID

from pydantic import Field, ValidationError

from clearway.schemas import ApiModel


class ErrorCode(StrEnum):
    VALIDATION_FAILED = "validationFailed"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    BODY_TOO_LARGE = "bodyTooLarge"
    INTERNAL_ERROR = "internalError"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    UNAUTHENTICATED = "unauthenticated"
    INVALID_CODE = "invalidCode"
    FORBIDDEN = "forbidden"
    OWN_OPERATOR = "ownOperator"
    REGISTRATION_REQUIRED = "registrationRequired"
    INVALID_STATUS = "invalidStatus"
    VERSION_CONFLICT = "versionConflict"
    ALREADY_MEMBER = "alreadyMember"
    REGISTRATION_NUMBER_IN_USE = "registrationNumberInUse"
    PLAN_ALREADY_SUBMITTED = "planAlreadySubmitted"
    FLIGHT_ACTIVE = "flightActive"
    OPERATOR_PENDING = "operatorPending"
    OPERATOR_SUSPENDED = "operatorSuspended"
    INSURANCE_EXPIRED = "insuranceExpired"
    DRONE_REQUIRED = "droneRequired"
    DRONE_ARCHIVED = "droneArchived"
    DRONE_NOT_ASSIGNED = "droneNotAssigned"
    PILOT_REQUIRED = "pilotRequired"
    PILOT_NOT_ACTIVE = "pilotNotActive"
    CERTIFICATE_MISSING = "certificateMissing"
    CERTIFICATE_EXPIRED = "certificateExpired"
    NO_ZONE_DATA = "noZoneData"
    OUTSIDE_COVERAGE = "outsideCoverage"
    AREA_PROHIBITED = "areaProhibited"
    START_IN_PAST = "startInPast"
    START_TOO_SOON = "startTooSoon"
    PURPOSE_REQUIRED = "purposeRequired"
    NOT_PLAN_PILOT = "notPlanPilot"
    CLEARANCE_TOO_EARLY = "clearanceTooEarly"
    CLEARANCE_ALREADY_REQUESTED = "clearanceAlreadyRequested"
    CLEARANCE_EXPIRED = "clearanceExpired"
    POSITION_STALE = "positionStale"
    POSITION_IMPRECISE = "positionImprecise"
    POSITION_TOO_FAR = "positionTooFar"
    SITE_LIMIT_REACHED = "siteLimitReached"
    FILE_TOO_LARGE = "fileTooLarge"
    UNSUPPORTED_FILE_TYPE = "unsupportedFileType"
    FILE_EMPTY = "fileEmpty"
    RATE_LIMITED = "rateLimited"
    MAIL_UNAVAILABLE = "mailUnavailable"
    STORAGE_UNAVAILABLE = "storageUnavailable"


HTTP_STATUS_BY_ERROR_CODE = {
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.OWN_OPERATOR: HTTPStatus.FORBIDDEN,
    ErrorCode.REGISTRATION_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_STATUS: HTTPStatus.CONFLICT,
    ErrorCode.VERSION_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_MEMBER: HTTPStatus.CONFLICT,
    ErrorCode.REGISTRATION_NUMBER_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.PLAN_ALREADY_SUBMITTED: HTTPStatus.CONFLICT,
    ErrorCode.FLIGHT_ACTIVE: HTTPStatus.CONFLICT,
    ErrorCode.OPERATOR_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.OPERATOR_SUSPENDED: HTTPStatus.CONFLICT,
    ErrorCode.INSURANCE_EXPIRED: HTTPStatus.CONFLICT,
    ErrorCode.DRONE_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.DRONE_ARCHIVED: HTTPStatus.CONFLICT,
    ErrorCode.DRONE_NOT_ASSIGNED: HTTPStatus.CONFLICT,
    ErrorCode.PILOT_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.PILOT_NOT_ACTIVE: HTTPStatus.CONFLICT,
    ErrorCode.CERTIFICATE_MISSING: HTTPStatus.CONFLICT,
    ErrorCode.CERTIFICATE_EXPIRED: HTTPStatus.CONFLICT,
    ErrorCode.NO_ZONE_DATA: HTTPStatus.CONFLICT,
    ErrorCode.OUTSIDE_COVERAGE: HTTPStatus.CONFLICT,
    ErrorCode.AREA_PROHIBITED: HTTPStatus.CONFLICT,
    ErrorCode.START_IN_PAST: HTTPStatus.CONFLICT,
    ErrorCode.START_TOO_SOON: HTTPStatus.CONFLICT,
    ErrorCode.PURPOSE_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.NOT_PLAN_PILOT: HTTPStatus.FORBIDDEN,
    ErrorCode.CLEARANCE_TOO_EARLY: HTTPStatus.CONFLICT,
    ErrorCode.CLEARANCE_ALREADY_REQUESTED: HTTPStatus.CONFLICT,
    ErrorCode.CLEARANCE_EXPIRED: HTTPStatus.CONFLICT,
    ErrorCode.POSITION_STALE: HTTPStatus.CONFLICT,
    ErrorCode.POSITION_IMPRECISE: HTTPStatus.CONFLICT,
    ErrorCode.POSITION_TOO_FAR: HTTPStatus.CONFLICT,
    ErrorCode.SITE_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_FILE_TYPE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.FILE_EMPTY: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORAGE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class FieldError(ApiModel):
    field: str = Field(description="Dotted path such as `area.radiusM`; `body` for the whole body.")
    code: str = Field(description="The violated constraint, such as `lessThanEqual`.")
    detail: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str = Field(description="Technical English. Clients translate `code` instead.")
    field_errors: list[FieldError] = Field(
        default_factory=list, exclude_if=lambda field_errors: not field_errors
    )


class DomainError(Exception):
    """A refused request. The API returns it as an `ErrorResponse`."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        field_errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field_errors = list(field_errors)
        self.headers = headers


class NotFoundError(DomainError):
    """Does not distinguish a missing record from one that the caller may not see."""

    def __init__(self, resource_name: str, record_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"no {resource_name} has id={record_id}")


class InvalidFieldsError(DomainError):
    def __init__(self, *field_errors: FieldError) -> None:
        detail = "; ".join(f"{error.field}: {error.detail}" for error in field_errors)
        super().__init__(ErrorCode.VALIDATION_FAILED, detail, field_errors)


class StartupError(Exception):
    """A missing prerequisite. The message is one line that says what to do."""


def create_field_error(field: str, code: str, detail: str) -> InvalidFieldsError:
    return InvalidFieldsError(FieldError(field=field, code=code, detail=detail))


def format_validation_error(error: ValidationError) -> str:
    """Return one line with the path and the message of each error, without the input values."""
    return "; ".join(
        f"{'.'.join(map(str, details['loc']))}: {details['msg'].removeprefix('Value error, ')}"
        for details in error.errors()
    )
