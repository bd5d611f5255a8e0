from celery import shared_task

from tendero.orders.services.reminders import queue_pending_order_reminders


@shared_task
def send_pending_order_reminders() -> None:
    queue_pending_order_reminders()
