from playlode.daily_tasks.service import TASK_CONTENT
from playlode.recurrence.service import create_due_occurrences


def create_repeating_tasks() -> None:
    create_due_occurrences(TASK_CONTENT)
