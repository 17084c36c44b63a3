"""Create publications"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "publications",
        sa.Column("version", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("source", sa.String, nullable=False),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("operators.id")),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_platform_ids", sa.ARRAY(sa.String), nullable=False),
        sa.Column("file_texts", sa.JSON, nullable=False),
        sa.Column("shipped_file_texts", sa.JSON),
        sa.Column("response_body", sa.String, nullable=False),
    )
    op.execute("""
        CREATE FUNCTION reject_publication_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'publications are immutable';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER publications_immutable BEFORE UPDATE OR DELETE ON publications
        FOR EACH ROW EXECUTE FUNCTION reject_publication_change()
    """)


def downgrade() -> None:
    op.drop_table("publications")
    op.execute("DROP FUNCTION reject_publication_change")
