from enum import StrEnum


class DocumentType(StrEnum):
    OPERATOR_REGISTRATION = "operatorRegistration"
    INSURANCE = "insurance"
    PILOT_COMPETENCY = "pilotCompetency"
    AUTHORISATION = "authorisation"
    OTHER = "other"


class DocumentContentType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"


class DocumentAction(StrEnum):
    EDIT = "edit"
    REPLACE = "replace"
    DELETE = "delete"
