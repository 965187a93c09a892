from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.core.schemas import IdPath
from playlode.ledger import queries
from playlode.ledger.schemas import LedgerItem, LedgerPage, LedgerQuery

router = UserRouter("ledger")


@router.get("/ledger")
def list_ledger_entries(query: LedgerQuery) -> LedgerPage:
    return queries.list_entries(get_current_user_id(), query)


@router.get("/ledger/<id>")
def get_ledger_entry(path: IdPath) -> LedgerItem:
    return queries.get_entry(get_current_user_id(), path.id)
