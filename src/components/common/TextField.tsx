import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { countCodePoints } from '@/logic/text';
import { createStyleHook } from '@/theme/createStyleHook';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import { textStyles } from '@/theme/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name without rendering it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Shows a counter. Input is never truncated; validation reports the excess. */
  maxCodePoints?: number;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  icon,
  maxCodePoints,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const codePointCount = countCodePoints(inputProps.value ?? '');
  const supportingText = error || hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!hideLabel && <AppText variant="bodyStrong">{label}</AppText>}
      <View style={styles.inputContainer}>
        <TextInput
          aria-label={label}
          accessibilityHint={supportingText}
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            icon && styles.inputWithIcon,
            isFocused && styles.focusedInput,
            Boolean(error) && styles.invalidInput,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="onSurfaceVariant" />
          </View>
        )}
      </View>
      {(Boolean(supportingText) || maxCodePoints !== undefined) && (
        <View style={styles.footer}>
          <AppText
            variant="caption"
            color={error ? 'error' : 'onSurfaceVariant'}
            role={error ? 'alert' : undefined}
            style={styles.supportingText}
          >
            {supportingText}
          </AppText>
          {maxCodePoints !== undefined && (
            <AppText
              variant="caption"
              color={codePointCount > maxCodePoints ? 'error' : 'onSurfaceVariant'}
            >
              {`${codePointCount}/${maxCodePoints}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  inputContainer: { justifyContent: 'center' },
  input: {
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  multilineInput: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
  inputWithIcon: { paddingLeft: 42 },
  focusedInput: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalidInput: { borderColor: colors.error, outlineColor: colors.error },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  footer: { flexDirection: 'row', gap: spacing.md },
  supportingText: { flex: 1 },
}));
