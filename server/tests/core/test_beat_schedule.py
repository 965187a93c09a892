from celery.beat import Scheduler

from playlode.celery_app import create_celery_app
from playlode.schedule import PERIODIC_JOBS


def test_every_job_is_due_when_beat_starts(app):
    entries = Scheduler(create_celery_app(app)).schedule.values()

    due_names = {entry.task for entry in entries if entry.is_due().is_due}

    assert due_names == {job.run.__name__ for job in PERIODIC_JOBS}
