from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from tendero.accounts.serializers import (
    InviteCodeSerializer,
    MemberChangeSerializer,
    MemberSerializer,
    NewMemberSerializer,
)
from tendero.accounts.services import businesses, members
from tendero.accounts.viewsets import MemberViewSet
from tendero.core.serializers import validate_body


class TeamViewSet(MemberViewSet):
    """Every action is for owners only."""

    pagination_class = None

    @extend_schema(responses=MemberSerializer(many=True))
    def list(self, request: Request) -> Response:
        team = members.list_active_members(self.business).order_by("role", "display_name", "id")
        return Response(MemberSerializer(team, many=True).data)

    @extend_schema(request=NewMemberSerializer, responses={201: MemberSerializer})
    def create(self, request: Request) -> Response:
        member = members.add_member(business=self.business, **validate_body(NewMemberSerializer, request))
        return Response(MemberSerializer(member).data, status=status.HTTP_201_CREATED)

    @extend_schema(responses=MemberSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(MemberSerializer(get_object_or_404(members.list_active_members(self.business), id=pk)).data)

    @extend_schema(request=MemberChangeSerializer, responses=MemberSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_body(MemberChangeSerializer, request)
        return Response(MemberSerializer(members.update_member(business=self.business, member_id=pk, **changes)).data)

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, pk: UUID) -> Response:
        members.remove_member(business=self.business, member_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)


class InviteCodeViewSet(MemberViewSet):
    """Every action is for owners only."""

    @extend_schema(responses=InviteCodeSerializer)
    def retrieve(self, request: Request) -> Response:
        return Response(InviteCodeSerializer(self.business).data)

    @extend_schema(request=None, responses=InviteCodeSerializer)
    def regenerate(self, request: Request) -> Response:
        businesses.regenerate_invite_code(business=self.business)
        return self.retrieve(request)
