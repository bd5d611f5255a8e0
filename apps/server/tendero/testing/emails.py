from django.core import mail

from tendero.accounts.models import OutgoingEmail
from tendero.accounts.tasks import send_email
from tendero.testing.roles import run_task


def send_queued_emails():
    """Run the worker's task for each queued email, and return the messages that it sent."""
    previous_count = len(mail.outbox)
    for email in OutgoingEmail.objects.order_by("created_at"):
        run_task(send_email, email.id)
    return mail.outbox[previous_count:]
