from django.urls import path

from uploads.views import MediaView, UploadView

urlpatterns = [
    path("media", UploadView.as_view()),
    path("media/<uuid:media_id>", MediaView.as_view()),
]
