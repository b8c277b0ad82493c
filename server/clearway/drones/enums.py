from enum import StrEnum


class ClassMark(StrEnum):
    C0 = "C0"
    C1 = "C1"
    C2 = "C2"
    C3 = "C3"
    C4 = "C4"
    C5 = "C5"
    C6 = "C6"
    NONE = "none"


class DroneAction(StrEnum):
    EDIT = "edit"
    ARCHIVE = "archive"
    RESTORE = "restore"
