from pydantic import BaseModel

from app.publishing.models import Publication


class Mail(BaseModel):
    recipients: list[str]
    subject: str
    body: str


def build_password_reset_mail(recipient: str, token: str) -> Mail:
    return Mail(
        recipients=[recipient],
        subject="Reset your Errand operator password",
        body=(
            "To choose a new password, send it with this token to "
            "POST /operator/auth/reset-password within an hour:\n\n"
            f"{token}\n\n"
            "If you did not ask for a reset, ignore this message.\n"
        ),
    )


def build_publication_mail(recipients: list[str], publication: Publication) -> Mail:
    return Mail(
        recipients=recipients,
        subject=f"Errand config version {publication.version} is live",
        body=(
            f"Source: {publication.source}\n"
            f"Author: {publication.author_email or 'none'}\n"
            f"Time: {publication.created_at.isoformat(timespec='seconds')}\n"
            f"Changed platforms: {', '.join(publication.changed_platform_ids) or 'none'}\n"
        ),
    )
