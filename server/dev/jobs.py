from playlode.schedule import PERIODIC_JOBS


def run_periodic_jobs() -> None:
    """Run every job once in this process, as the worker would after the clock has moved."""
    for job in PERIODIC_JOBS:
        job.run()
