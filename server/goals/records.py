from goals.models import Goal, GoalSchedule
from sync.record_serializers import RecordSerializer
from sync.registry import register_record_type


class GoalSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = Goal


class GoalScheduleSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = GoalSchedule


register_record_type("goal", GoalSerializer)
register_record_type("goalSchedule", GoalScheduleSerializer)
