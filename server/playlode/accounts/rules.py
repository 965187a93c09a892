from datetime import timedelta

ERASURE_DELAY = timedelta(days=28)
