from progress.models import AccessoryUnlock, SafetyCheck, TipRead, UserBadge, XpAward
from sync.record_serializers import RecordSerializer
from sync.registry import register_record_type


class XpAwardSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = XpAward


class UserBadgeSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = UserBadge


class AccessoryUnlockSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = AccessoryUnlock


class TipReadSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = TipRead


class SafetyCheckSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = SafetyCheck


register_record_type("xpAward", XpAwardSerializer)
register_record_type("userBadge", UserBadgeSerializer)
register_record_type("accessoryUnlock", AccessoryUnlockSerializer)
register_record_type("tipRead", TipReadSerializer)
register_record_type("safetyCheck", SafetyCheckSerializer)
