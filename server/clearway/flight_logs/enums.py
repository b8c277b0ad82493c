from enum import StrEnum


class Deviation(StrEnum):
    NOT_APPROVED = "notApproved"
    NOT_CLEARED = "notCleared"
    OPERATOR_SUSPENDED = "operatorSuspended"
    ABOVE_HEIGHT_LIMIT = "aboveHeightLimit"
    ABOVE_PLANNED_HEIGHT = "abovePlannedHeight"
    OUTSIDE_WINDOW = "outsideWindow"
    DIFFERENT_DRONE = "differentDrone"
    DIFFERENT_PILOT = "differentPilot"


class FlightLogAction(StrEnum):
    EDIT = "edit"


class ExportFormat(StrEnum):
    CSV = "csv"
    HTML = "html"
