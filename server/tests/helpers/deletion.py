from tests.helpers.context import run_jobs


def delete_account(user):
    return user.delete("/me", {"confirmation": "DELETE"})


def erase_account(user, clock):
    delete_account(user)
    clock.advance_time(days=28)
    run_jobs()
