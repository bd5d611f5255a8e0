from django.core.exceptions import ValidationError
from django.core.management import CommandError


def build_command_error(error: ValidationError) -> CommandError:
    """Prefix each field's messages with the option of the same name."""
    if not hasattr(error, "error_dict"):
        return CommandError(" ".join(error.messages))
    return CommandError("\n".join(f"--{name}: {' '.join(messages)}" for name, messages in error.message_dict.items()))
