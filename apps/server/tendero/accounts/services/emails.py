from typing import Any

from tendero.accounts.models import Account, EmailKind, OutgoingEmail
from tendero.core.jobs import enqueue_task


def queue_email(*, account: Account, kind: EmailKind, context: dict[str, Any] | None = None) -> None:
    email = OutgoingEmail.objects.create(account=account, kind=kind, context=context or {})
    enqueue_task("tendero.accounts.tasks.send_email", email.id)
