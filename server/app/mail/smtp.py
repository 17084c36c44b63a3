from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from app.mail.messages import Mail
from app.settings import SmtpSettings


async def send_mail(mail: Mail, smtp: SmtpSettings) -> None:
    connection_config = ConnectionConfig(
        MAIL_SERVER=smtp.host,
        MAIL_PORT=smtp.port,
        MAIL_STARTTLS=smtp.encryption == "starttls",
        MAIL_SSL_TLS=smtp.encryption == "tls",
        USE_CREDENTIALS=bool(smtp.username),
        MAIL_USERNAME=smtp.username,
        MAIL_PASSWORD=smtp.password,
        MAIL_FROM=smtp.sender,
        MAIL_FROM_NAME="Errand",
    )
    message = MessageSchema(
        recipients=[NameEmail("", recipient) for recipient in mail.recipients],
        subject=mail.subject,
        body=mail.body,
        subtype=MessageType.plain,
    )
    await FastMail(connection_config).send_message(message)
