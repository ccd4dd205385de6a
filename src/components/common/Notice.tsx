import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

const TONE_ICONS = {
  info: 'information-circle',
  offline: 'cloud-offline',
  error: 'alert-circle',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isError = tone === 'error';
  useAnnouncement(tone === 'info' ? undefined : message);

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: isError ? colors.errorContainer : colors.surfaceVariant },
      ]}
    >
      <Icon name={icon} color={isError ? 'error' : 'primary'} />
      <View style={styles.content}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText role={isError ? 'alert' : undefined}>{message}</AppText>
        {action && <Button variant="text" compact {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.field },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
