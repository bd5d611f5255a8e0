from typing import cast

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tendero.accounts import serializers
from tendero.accounts.authentication import activate_business
from tendero.accounts.services import accounts, sessions
from tendero.core.error_responses import build_error_response
from tendero.core.errors import FieldError, WrongCredentialsError
from tendero.core.serializers import validate_body
from tendero.core.views import PublicView


class AccountView(APIView):
    """Base class of the routes that need a token and no membership."""

    permission_classes = (IsAuthenticated,)

    @property
    def session(self) -> sessions.Session:
        return cast(sessions.Session, self.request.auth)


class SignInView(PublicView):
    @extend_schema(request=serializers.SignInSerializer, responses=serializers.SessionSerializer)
    def post(self, request: Request) -> Response:
        body = validate_body(serializers.SignInSerializer, request)
        account = sessions.verify_credentials(
            email=body["email"], password=body["password"], client_address=request.META["REMOTE_ADDR"]
        )
        if account is None:
            return build_error_response(WrongCredentialsError())
        if "language" in body:
            accounts.set_language(account=account, language=body["language"])
        member = sessions.find_active_member(account)
        if member is not None:
            activate_business(member.business)
        session = {"token": sessions.create_token(account=account), "member": member, "signed_in_at": timezone.now()}
        return Response(serializers.SessionSerializer(session).data)


class SignOutView(AccountView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.revoke_token(session=self.session)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(AccountView):
    @extend_schema(responses=serializers.ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.ProfileSerializer(self.session).data)

    @extend_schema(request=serializers.ProfileChangeSerializer, responses=serializers.ProfileSerializer)
    def patch(self, request: Request) -> Response:
        accounts.update_profile(session=self.session, **validate_body(serializers.ProfileChangeSerializer, request))
        return self.get(request)


class PasswordChangeView(AccountView):
    @extend_schema(request=serializers.PasswordChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = validate_body(serializers.PasswordChangeSerializer, request)
        account = sessions.verify_credentials(
            email=self.session.account.email,
            password=body["current_password"],
            client_address=request.META["REMOTE_ADDR"],
        )
        if account is None:
            return build_error_response(FieldError("current_password", "wrong_password", "does not match"))
        accounts.set_password(
            account=account, new_password=body["new_password"], kept_token_digest=self.session.token_digest
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicView):
    @extend_schema(request=serializers.PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        accounts.request_password_reset(**validate_body(serializers.PasswordResetSerializer, request))
        return Response(status=status.HTTP_204_NO_CONTENT)
