from django.urls import path

from accounts.views import LogoutView, RequestCodeView, VerifyCodeView

urlpatterns = [
    path("auth/request", RequestCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/logout", LogoutView.as_view()),
]
