import pytest

from tests.support.factories import create_operator


@pytest.fixture
def operator():
    return create_operator()
