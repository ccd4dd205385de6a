from django.urls import path

from privacy.deletion_page import ConfirmDeletionPage, RequestDeletionPage
from privacy.views import AccountView, ExportView

urlpatterns = [
    path("account", AccountView.as_view()),
    path("account/export", ExportView.as_view()),
    path("delete-account", RequestDeletionPage.as_view(), name="delete-account"),
    path("delete-account/confirm", ConfirmDeletionPage.as_view(), name="confirm-account-deletion"),
]
