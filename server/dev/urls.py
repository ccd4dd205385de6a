from django.urls import include, path

from accounts.views import RequestCodeView, VerifyCodeView
from config.urls import handler400, handler404, handler500
from dev.test_logins import send_development_code, verify_development_code

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("auth/request", RequestCodeView.as_view(send_code=send_development_code)),
    path("auth/verify", VerifyCodeView.as_view(verify_code=verify_development_code)),
    path("", include("config.urls")),
]
