from playlode.accounts import users
from playlode.accounts.guards import UserRouter, get_current_user_id, get_principal
from playlode.accounts.models import SignIn, User
from playlode.accounts.schemas import Account, AccountUpdate
from playlode.accounts.sign_ins import end_sign_ins
from playlode.core.database import get_row
from playlode.core.schemas import Acknowledgement

router = UserRouter("accounts")


@router.get("/me")
def get_account() -> Account:
    return Account.model_validate(get_row(User, get_current_user_id()))


@router.patch("/me")
def update_account(body: AccountUpdate) -> Account:
    return Account.model_validate(users.update_account(get_current_user_id(), body))


@router.post("/auth/sign-out")
def end_current_sign_in() -> Acknowledgement:
    end_sign_ins(SignIn.id == get_principal().sign_in_id)
    return Acknowledgement()
