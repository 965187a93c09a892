"""The dev entry of the Celery worker and of beat."""

from dev.app import create_dev_app
from playlode.celery_app import create_celery_app

app = create_celery_app(create_dev_app())
