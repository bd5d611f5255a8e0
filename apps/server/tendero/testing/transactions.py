from contextlib import contextmanager

from django.db import transaction


@contextmanager
def roll_back_changes():
    """Undo the block's writes, so that one test can send several requests to the same records."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
