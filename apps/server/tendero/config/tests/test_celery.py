from tendero.config import celery_app


def test_every_scheduled_task_is_registered():
    celery_app.autodiscover_tasks(force=True)

    assert set(celery_app.conf.beat_schedule) - set(celery_app.tasks) == set()
