"""Create the account tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "obsolete_file",
        sa.Column("file_ref", sqlmodel.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("file_ref"),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=False),
        sa.Column("client_address", sqlmodel.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_sign_in_code_client_address"), "sign_in_code", ["client_address"], unique=False
    )
    op.create_index(op.f("ix_sign_in_code_email"), "sign_in_code", ["email"], unique=False)
    op.create_table(
        "sign_in_failure",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_sign_in_failure_email"), "sign_in_failure", ["email"], unique=False)
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=False),
        sa.Column("language", sa.Enum("EN", "FR", "DE", name="language"), nullable=False),
        sa.Column("is_approver", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "operator",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type", sa.Enum("INDIVIDUAL", "ORGANIZATION", name="operatortype"), nullable=False
        ),
        sa.Column("legal_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("registration_no", sqlmodel.AutoString(), nullable=False),
        sa.Column("country", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("DRAFT", "SUBMITTED", "ACTIVE", "SUSPENDED", name="operatorstatus"),
            nullable=False,
        ),
        sa.Column("status_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("has_uploaded_insurance", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("deleted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["owner_user_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("owner_user_id"),
    )
    op.create_index(
        "ix_operator_review_order", "operator", ["status", "submitted_at", "id"], unique=False
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "drone",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("manufacturer", sqlmodel.AutoString(), nullable=False),
        sa.Column("model", sqlmodel.AutoString(), nullable=False),
        sa.Column("serial", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "class_mark",
            sa.Enum("C0", "C1", "C2", "C3", "C4", "C5", "C6", "NONE", name="classmark"),
            nullable=False,
        ),
        sa.Column("mass_g", sa.Integer(), nullable=False),
        sa.Column("remote_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["operator_id"], ["operator.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_drone_operator_id"), "drone", ["operator_id"], unique=False)
    op.create_table(
        "operator_decision",
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("reviewed_version", sa.Integer(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum("ACTIVATE", "RETURN", "SUSPEND", "REINSTATE", name="reviewaction"),
            nullable=False,
        ),
        sa.Column("reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("decided_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["operator_id"], ["operator.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["reviewer_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("operator_id", "reviewed_version"),
    )
    op.create_index(
        op.f("ix_operator_decision_reviewer_id"), "operator_decision", ["reviewer_id"], unique=False
    )
    op.create_table(
        "pilot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("invite_email", sqlmodel.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=True),
        sa.Column("phone", sqlmodel.AutoString(), nullable=True),
        sa.Column("cert_no", sqlmodel.AutoString(), nullable=True),
        sa.Column("cert_expires", sa.Date(), nullable=True),
        sa.Column(
            "status", sa.Enum("INVITED", "ACTIVE", "REMOVED", name="pilotstatus"), nullable=False
        ),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["operator_id"], ["operator.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_pilot_active_user",
        "pilot",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'ACTIVE'"),
    )
    op.create_index(op.f("ix_pilot_invite_email"), "pilot", ["invite_email"], unique=False)
    op.create_index(op.f("ix_pilot_operator_id"), "pilot", ["operator_id"], unique=False)
    op.create_index(op.f("ix_pilot_user_id"), "pilot", ["user_id"], unique=False)
    op.create_table(
        "document",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("pilot_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "OPERATOR_REGISTRATION",
                "INSURANCE",
                "PILOT_COMPETENCY",
                "AUTHORISATION",
                "OTHER",
                name="documenttype",
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("file_ref", sqlmodel.AutoString(), nullable=False),
        sa.Column("file_name", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "content_type",
            sa.Enum("PDF", "JPEG", "PNG", name="documentcontenttype"),
            nullable=False,
        ),
        sa.Column("content_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("uploaded_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["operator.id"],
        ),
        sa.ForeignKeyConstraint(
            ["pilot_id"],
            ["pilot.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_document_operator_id"), "document", ["operator_id"], unique=False)
    op.create_index(op.f("ix_document_pilot_id"), "document", ["pilot_id"], unique=False)
    op.create_table(
        "drone_assignment",
        sa.Column("pilot_id", sa.Uuid(), nullable=False),
        sa.Column("drone_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["drone_id"], ["drone.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["pilot_id"], ["pilot.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("pilot_id", "drone_id"),
    )
    op.create_index(
        op.f("ix_drone_assignment_drone_id"), "drone_assignment", ["drone_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_drone_assignment_drone_id"), table_name="drone_assignment")
    op.drop_table("drone_assignment")
    op.drop_index(op.f("ix_document_pilot_id"), table_name="document")
    op.drop_index(op.f("ix_document_operator_id"), table_name="document")
    op.drop_table("document")
    op.drop_index(op.f("ix_pilot_user_id"), table_name="pilot")
    op.drop_index(op.f("ix_pilot_operator_id"), table_name="pilot")
    op.drop_index(op.f("ix_pilot_invite_email"), table_name="pilot")
    op.drop_index(
        "ix_pilot_active_user", table_name="pilot", postgresql_where=sa.text("status = 'ACTIVE'")
    )
    op.drop_table("pilot")
    op.drop_index(op.f("ix_operator_decision_reviewer_id"), table_name="operator_decision")
    op.drop_table("operator_decision")
    op.drop_index(op.f("ix_drone_operator_id"), table_name="drone")
    op.drop_table("drone")
    op.drop_index(op.f("ix_user_session_user_id"), table_name="user_session")
    op.drop_table("user_session")
    op.drop_index("ix_operator_review_order", table_name="operator")
    op.drop_table("operator")
    op.drop_table("user_account")
    op.drop_index(op.f("ix_sign_in_failure_email"), table_name="sign_in_failure")
    op.drop_table("sign_in_failure")
    op.drop_index(op.f("ix_sign_in_code_email"), table_name="sign_in_code")
    op.drop_index(op.f("ix_sign_in_code_client_address"), table_name="sign_in_code")
    op.drop_table("sign_in_code")
    op.drop_table("obsolete_file")
    op.execute("DROP TYPE classmark, documentcontenttype, documenttype, language")
    op.execute("DROP TYPE operatorstatus, operatortype, pilotstatus, reviewaction")
