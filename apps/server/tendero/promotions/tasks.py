from celery import shared_task

from tendero.promotions.push import create_push_sender
from tendero.promotions.services import deliver_promotion, recover_queued_promotions


@shared_task
def send_promotion(business_id: str, promotion_id: str) -> None:
    deliver_promotion(business_id=business_id, promotion_id=promotion_id, sender=create_push_sender())


@shared_task
def recover_promotions() -> None:
    recover_queued_promotions()
