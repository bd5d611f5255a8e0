from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from tendero.accounts.admin.base import ServiceAdmin, ServiceForm
from tendero.accounts.models import Account
from tendero.accounts.services.accounts import create_account, send_password_link, set_account_enabled, update_account


class NewAccountForm(ServiceForm):
    class Meta:
        fields = ("email", "name", "language")
        help_texts = {"email": "A link to choose a password is sent to this address."}


class AccountForm(ServiceForm):
    class Meta:
        fields = ("email", "name", "language", "is_active")
        help_texts = {"is_active": "A disabled account is signed out on every device and cannot sign in."}


@admin.register(Account)
class AccountAdmin(ServiceAdmin[Account]):
    add_form = NewAccountForm
    form = AccountForm
    readonly_fields = ("has_password", "is_staff", "created_at")
    list_display = ("email", "name", "is_active", "has_password", "created_at")
    list_filter = ("is_active", "is_staff")
    search_fields = ("email", "name")
    ordering = ("email",)
    actions = ("send_password_links", "disable_accounts", "enable_accounts")

    def save_form(self, request: HttpRequest, form: ServiceForm, change: bool) -> Account:
        if change:
            return update_account(account=form.instance, **form.cleaned_data)
        return create_account(**form.cleaned_data)

    @admin.display(description="password chosen", boolean=True)
    def has_password(self, account: Account) -> bool:
        return account.has_usable_password()

    @admin.action(description="Send a set-password link")
    def send_password_links(self, request: HttpRequest, accounts: QuerySet[Account]) -> None:
        self.apply_service(request, accounts, lambda account: send_password_link(account=account), "Link sent")

    @admin.action(description="Disable selected accounts")
    def disable_accounts(self, request: HttpRequest, accounts: QuerySet[Account]) -> None:
        self.apply_service(
            request, accounts, lambda account: set_account_enabled(account=account, is_enabled=False), "Disabled"
        )

    @admin.action(description="Enable selected accounts")
    def enable_accounts(self, request: HttpRequest, accounts: QuerySet[Account]) -> None:
        self.apply_service(
            request, accounts, lambda account: set_account_enabled(account=account, is_enabled=True), "Enabled"
        )
