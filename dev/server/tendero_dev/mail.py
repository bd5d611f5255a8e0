from django.core.mail import EmailMessage
from django.core.mail.backends import console


class TextConsoleEmailBackend(console.EmailBackend):
    """Leaves out the HTML part, which would scroll Expo's QR code out of the terminal."""

    def write_message(self, message: EmailMessage) -> None:
        super().write_message(EmailMessage(message.subject, message.body, message.from_email, message.to))
