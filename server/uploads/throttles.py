from django.db.models import QuerySet

from accounts.models import User
from accounts.throttles import RowCountThrottle
from uploads.models import Media


class UploadThrottle(RowCountThrottle):
    limit = 200
    error_code = "upload_limit_reached"
    error_message = f"You've sent {limit} photos today. You can send more tomorrow."

    def get_queryset(self, user: User) -> QuerySet[Media]:
        return user.media.all()
