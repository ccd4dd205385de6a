from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.login_codes import send_login_code, verify_login_code
from accounts.serializers import (
    LoginCodeRequestSerializer,
    LogoutRequestSerializer,
    SessionSerializer,
    VerifyRequestSerializer,
)
from accounts.sessions import create_session
from accounts.throttles import LoginCodeThrottle
from accounts.tokens import revoke_other_tokens, revoke_token
from core.serializers import validate_data
from core.views import PublicView


class RequestCodeView(PublicView):
    throttle_classes = [LoginCodeThrottle]
    send_code = staticmethod(send_login_code)

    @extend_schema(request=LoginCodeRequestSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mail a one-time code."""
        self.send_code(**validate_data(LoginCodeRequestSerializer, request.data))
        return Response(status=204)


class VerifyCodeView(PublicView):
    verify_code = staticmethod(verify_login_code)

    @extend_schema(request=VerifyRequestSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a one-time code for this device's bearer token."""
        credentials = validate_data(VerifyRequestSerializer, request.data)
        self.verify_code(**credentials)
        return Response(SessionSerializer(create_session(credentials["email"])).data)


class LogoutView(APIView):
    @extend_schema(request=LogoutRequestSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's token, or the tokens of all other devices."""
        token = str(request.auth)
        if validate_data(LogoutRequestSerializer, request.data)["scope"] == "others":
            revoke_other_tokens(user=get_user(request), current_token=token)
        else:
            revoke_token(token)
        return Response(status=204)
