from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from core.serializers import validate_data
from profiles.serializers import OnboardingRequestSerializer, OnboardingResponseSerializer
from profiles.services import complete_onboarding


class OnboardingView(APIView):
    @extend_schema(
        request=OnboardingRequestSerializer, responses={201: OnboardingResponseSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create the Profile and the Pet. A repeated call returns the existing records."""
        user = get_user(request)
        complete_onboarding(user=user, **validate_data(OnboardingRequestSerializer, request.data))
        return Response(OnboardingResponseSerializer(user).data, status=201)
