from uuid import UUID


def get_group_name(account_id: UUID | str) -> str:
    return f"account.{account_id}"
