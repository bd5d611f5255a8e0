from datetime import timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone
from rest_framework import serializers

from tendero.accounts.models import MAX_NAME_LENGTH, Business, Language, Permission, Role
from tendero.core.serializers import Serializer

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 256


class BusinessSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    currency = serializers.CharField()
    country = serializers.CharField()
    timezone = serializers.CharField()
    utc_offset_minutes = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_utc_offset_minutes(self, business: Business) -> int:
        utc_offset = timezone.now().astimezone(ZoneInfo(business.timezone)).utcoffset() or timedelta()
        return utc_offset // timedelta(minutes=1)


class MemberSerializer(Serializer):
    id = serializers.UUIDField()
    business_id = serializers.UUIDField()
    auth_uid = serializers.UUIDField(source="account_id")
    email = serializers.CharField(source="account.email")
    display_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    permissions = serializers.ListField(
        source="effective_permissions", child=serializers.ChoiceField(Permission.choices)
    )
    active = serializers.BooleanField()


class MembershipSerializer(MemberSerializer):
    business = BusinessSerializer()
    order_reminders_enabled = serializers.BooleanField()


class ProfileSerializer(Serializer):
    member = MembershipSerializer(allow_null=True)


class SessionSerializer(ProfileSerializer):
    token = serializers.CharField()
    signed_in_at = serializers.DateTimeField()


class InviteCodeSerializer(Serializer):
    invite_code = serializers.CharField()


class SignInSerializer(Serializer):
    email = serializers.CharField(max_length=MAX_EMAIL_LENGTH)
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)
    language = serializers.ChoiceField(Language.choices, required=False)


class ProfileChangeSerializer(Serializer):
    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    language = serializers.ChoiceField(Language.choices)
    order_reminders_enabled = serializers.BooleanField()


class PasswordChangeSerializer(Serializer):
    current_password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)
    new_password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class PasswordResetSerializer(Serializer):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)


class MemberChangeSerializer(Serializer):
    role = serializers.ChoiceField(Role.choices, required=False)
    permissions = serializers.ListField(child=serializers.ChoiceField(Permission.choices), max_length=50)


class NewMemberSerializer(MemberChangeSerializer):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)
