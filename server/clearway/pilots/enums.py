from enum import StrEnum


class PilotStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class PilotAction(StrEnum):
    EDIT = "edit"
    ASSIGN_DRONES = "assignDrones"
    RESEND_INVITATION = "resendInvitation"
    REMOVE = "remove"
