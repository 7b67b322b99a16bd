"""The mail that carries a verification code."""

import logging
from datetime import datetime

from kitayo.auth.codes import CODE_LIFETIME_MINUTES
from kitayo.auth.models import CodePurpose
from kitayo.core.language import Language
from kitayo.core.mime import OutgoingMail
from kitayo.core.smtp import MailTransport, SendError, send_mail

logger = logging.getLogger(__name__)

SUBJECTS = {
    (Language.JAPANESE, CodePurpose.SIGNUP): "【Kitayo】アカウント作成の確認コード",
    (Language.JAPANESE, CodePurpose.PASSWORD_RESET): "【Kitayo】パスワード再設定の確認コード",
    (Language.ENGLISH, CodePurpose.SIGNUP): "Your Kitayo sign-up code",
    (Language.ENGLISH, CodePurpose.PASSWORD_RESET): "Your Kitayo password reset code",
}
BODIES = {
    Language.JAPANESE: (
        "確認コード: {code}\n\n"
        "{minutes}分以内に、Kitayoアプリに入力してください。\n"
        "お心当たりがない場合は、このメールを削除してください。\n"
    ),
    Language.ENGLISH: (
        "Your code: {code}\n\n"
        "Enter it in the Kitayo app within {minutes} minutes.\n"
        "If you did not ask for this code, you can delete this email.\n"
    ),
}


def send_code_mail(
    transport: MailTransport, email: str, language: Language, purpose: CodePurpose, code: str, now: datetime
) -> None:
    """Runs after the response, whose status and duration must not reveal whether an account exists."""
    body = BODIES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    mail = OutgoingMail(
        to=email, subject=SUBJECTS[language, purpose], body=body, sender_name="Kitayo", date=now
    )
    try:
        send_mail(transport, mail)
    except SendError as error:
        logger.error("Verification code was not sent", extra={"failure": error.failure})
