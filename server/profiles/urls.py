from django.urls import path

from profiles.views import OnboardingView

urlpatterns = [path("profile", OnboardingView.as_view())]
