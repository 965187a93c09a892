"""`pytest tests/properties --hypothesis-profile thorough` searches longer, from a new seed."""

from hypothesis import HealthCheck, settings

settings.register_profile(
    "quick",
    max_examples=8,
    stateful_step_count=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
)
settings.register_profile(
    "thorough",
    settings.get_profile("quick"),
    max_examples=200,
    stateful_step_count=60,
    derandomize=False,
)
settings.load_profile("quick")
