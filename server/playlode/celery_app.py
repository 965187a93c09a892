from datetime import UTC, datetime

from celery import Celery, Task
from flask import Flask

from playlode.core.dependencies import get_settings
from playlode.schedule import PERIODIC_JOBS


def create_celery_app(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    with app.app_context():
        settings = get_settings()
    celery_app: Celery = Celery("playlode", broker=settings.redis_url, task_cls=AppContextTask)
    # Binds each `shared_task` to this application, in every thread.
    celery_app.set_default()
    celery_app.conf.update(
        # In memory: the jobs find their work in PostgreSQL, so beat needs no file of its own.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:"},
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    for job in PERIODIC_JOBS:
        task = celery_app.task(name=job.run.__name__)(job.run)
        celery_app.conf.beat_schedule[task.name] = {
            "task": task.name,
            "schedule": job.interval,
            # Due when beat starts, or frequent restarts would postpone an hourly job indefinitely.
            "last_run_at": datetime.fromtimestamp(0, UTC),
            # Each run handles everything overdue, so one that waited past the next is dropped.
            "options": {"expires": job.interval.total_seconds()},
        }
    return celery_app
