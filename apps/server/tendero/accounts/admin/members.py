from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AdminEmailInputWidget
from django.db.models import OuterRef, QuerySet, Subquery
from django.http import HttpRequest

from tendero.accounts.admin.base import ServiceAdmin, ServiceForm
from tendero.accounts.models import Business, Member, Permission, Role
from tendero.accounts.services.members import add_member, remove_member, update_member


class MemberForm(ServiceForm):
    permissions = forms.MultipleChoiceField(
        choices=Permission.choices,
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="An owner has every permission.",
    )

    class Meta:
        fields = ("role", "permissions")


class BusinessChoiceField(forms.ModelChoiceField[Business]):
    """Labels each business with an owner's email, because two businesses may have the same name."""

    def __init__(self) -> None:
        owners = Member.objects.filter(business=OuterRef("id"), role=Role.OWNER, active=True)
        owner_email = Subquery(owners.order_by("account__email").values("account__email")[:1])
        super().__init__(Business.objects.annotate(owner_email=owner_email).order_by("name", "owner_email"))

    def label_from_instance(self, obj: Any) -> str:
        return f"{obj.name} ({obj.owner_email})"


class NewMemberForm(MemberForm):
    business = BusinessChoiceField()
    email = forms.EmailField(widget=AdminEmailInputWidget, help_text="An enabled account that belongs to no business.")

    class Meta:
        fields = ("business", "email", "role", "permissions")


@admin.register(Member)
class MemberAdmin(ServiceAdmin[Member]):
    add_form = NewMemberForm
    form = MemberForm
    readonly_fields = ("account", "business")
    list_display = ("display_name", "account", "business", "role", "get_permission_names")
    list_filter = ("role",)
    search_fields = ("display_name", "account__email", "business__name")
    ordering = ("business__name", "role", "display_name")
    actions = ("remove_members",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Member]:
        return super().get_queryset(request).filter(active=True)

    def save_form(self, request: HttpRequest, form: ServiceForm, change: bool) -> Member:
        if change:
            return update_member(business=form.instance.business, member_id=form.instance.id, **form.cleaned_data)
        return add_member(**form.cleaned_data)

    @admin.display(description="permissions")
    def get_permission_names(self, member: Member) -> str:
        return "All" if member.is_owner else ", ".join(member.effective_permissions).capitalize()

    @admin.action(description="Remove selected members from their business")
    def remove_members(self, request: HttpRequest, members: QuerySet[Member]) -> None:
        self.apply_service(
            request, members, lambda member: remove_member(business=member.business, member_id=member.id), "Removed"
        )
