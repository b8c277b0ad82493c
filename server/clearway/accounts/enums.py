from enum import StrEnum


class Role(StrEnum):
    OPERATOR = "operator"
    ORG_ADMIN = "orgAdmin"
    ORG_PILOT = "orgPilot"
    APPROVER = "approver"


class ChecklistStep(StrEnum):
    REGISTRATION = "registration"
    CERTIFICATE = "certificate"
    DRONE = "drone"
    INSURANCE = "insurance"
    SUBMISSION = "submission"
    ACTIVATION = "activation"


class AccountAction(StrEnum):
    REGISTER = "register"
    EDIT_REGISTRATION = "editRegistration"
    SUBMIT_REGISTRATION = "submitRegistration"
    UPLOAD_DOCUMENT = "uploadDocument"
    ADD_DRONE = "addDrone"
    MANAGE_PILOTS = "managePilots"
    ACCEPT_INVITATION = "acceptInvitation"
