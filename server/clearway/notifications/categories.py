"""The category of each template in texts/*.toml."""

from clearway.notifications.enums import NotificationCategory

TEMPLATES_BY_CATEGORY = {
    NotificationCategory.APPROVAL: (
        "plan_approved",
        "plan_approved_with_conditions",
        "clearance_granted",
        "clearance_granted_before_start",
        "operator_activated",
        "operator_reinstated",
    ),
    NotificationCategory.ATTENTION: (
        "plan_stale_data",
        "plan_zones_changed",
        "plan_cancelled",
        "plan_operator_suspended",
        "plan_pilot_removed",
        "plan_drone_archived",
        "plan_account_deleted",
        "review_requested",
        "clearance_requested",
        "clearance_expired",
        "operator_returned",
        "registration_expiring",
        "insurance_expiring",
        "competency_expiring",
        "authorisation_expiring",
        "document_expiring",
        "certificate_expiring",
        "feed_stale",
        "feed_expired_zones",
        "feed_unreadable_zones",
        "feed_held_removals",
    ),
    NotificationCategory.REJECTION: (
        "plan_rejected",
        "plan_zone_prohibited",
        "clearance_refused",
        "clearance_revoked",
        "operator_suspended",
        "operator_closed",
    ),
    NotificationCategory.LANDING_ORDER: (
        "landing_authority",
        "landing_clearance_revoked",
        "landing_zones_changed",
        "landing_operator_suspended",
        "landing_pilot_removed",
    ),
    NotificationCategory.PLAN: (
        "plan_submitted",
        "plan_active",
        "plan_completed",
        "plan_expired",
        "plan_logged",
    ),
    NotificationCategory.ZONE: (
        "zone_changed",
        "zone_lifted",
        "site_zone_changed",
        "site_zone_lifted",
    ),
    NotificationCategory.MESSAGE: ("new_message",),
    NotificationCategory.ACCOUNT: ("pilot_removed",),
}

CATEGORIES_BY_TEMPLATE = {
    template: category
    for category, templates in TEMPLATES_BY_CATEGORY.items()
    for template in templates
}
