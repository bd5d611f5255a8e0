from tendero.accounts.models import Business, Role, generate_invite_code
from tendero.accounts.services.members import add_member, list_active_members
from tendero.core.events import publish_access_change
from tendero.core.tenancy import bypass_row_security, use_tenant


def create_business(*, name: str, currency: str, country: str, timezone: str, owner_email: str) -> Business:
    business = Business(
        name=name.strip(),
        currency=currency.strip().upper(),
        country=country.strip().upper(),
        timezone=timezone.strip(),
        invite_code=_generate_unused_invite_code(),
    )
    with use_tenant(business.id):
        business.full_clean()
        business.save()
        add_member(business=business, email=owner_email, role=Role.OWNER, permissions=[])
    return business


def update_business(*, business: Business, name: str, currency: str, country: str, timezone: str) -> Business:
    business.name = name
    business.currency = currency
    business.country = country
    business.timezone = timezone
    business.full_clean()
    business.save(update_fields=["name", "currency", "country", "timezone"])
    for member in list_active_members(business):
        publish_access_change(member.account_id)
    return business


def regenerate_invite_code(*, business: Business) -> None:
    business.invite_code = _generate_unused_invite_code()
    business.save(update_fields=["invite_code"])


def find_business_by_invite_code(invite_code: str) -> Business | None:
    with bypass_row_security():
        return Business.objects.filter(invite_code="".join(invite_code.split()).upper()).first()


def _generate_unused_invite_code() -> str:
    while True:
        invite_code = generate_invite_code()
        if find_business_by_invite_code(invite_code) is None:
            return invite_code
