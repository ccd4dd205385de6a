from django.urls import re_path

from rooms.views import RoomAnalysisView, RoomPlansView

ROOM_PATH = r"^rooms/(?P<room_id>[A-Za-z0-9:_-]+)"

urlpatterns = [
    re_path(rf"{ROOM_PATH}/analyse$", RoomAnalysisView.as_view()),
    re_path(rf"{ROOM_PATH}/plans$", RoomPlansView.as_view()),
]
