from rest_framework import serializers

from tendero.core.row_serializers import RowSerializer
from tendero.core.serializers import Serializer
from tendero.customers.models import MAX_CITY_LENGTH
from tendero.promotions.models import MAX_BODY_LENGTH, FailureReason, PromotionStatus


class PromotionSerializer(RowSerializer):
    id = serializers.UUIDField()
    body = serializers.CharField()
    audience_city = serializers.CharField(allow_null=True)
    sent_by = serializers.UUIDField(source="sent_by_id")
    sent_at = serializers.DateTimeField()
    recipients = serializers.IntegerField()
    delivered = serializers.IntegerField()
    status = serializers.ChoiceField(PromotionStatus.choices)
    failure_reason = serializers.ChoiceField(FailureReason.choices, allow_null=True)


class NewPromotionSerializer(Serializer):
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)
    audience_city = serializers.CharField(required=False, allow_null=True, max_length=MAX_CITY_LENGTH)


class CityAudienceSerializer(Serializer):
    city = serializers.CharField(source="city_name")
    recipient_count = serializers.IntegerField()


class AudiencesSerializer(Serializer):
    recipient_count = serializers.IntegerField()
    cities = CityAudienceSerializer(many=True)
    retry_after_seconds = serializers.IntegerField(help_text="Seconds until the caller may send again, or 0.")
