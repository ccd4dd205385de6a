import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pastelColors, type PastelName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  pastel?: PastelName;
  size?: number;
}

/** An icon on a rounded square, which is neutral when `pastel` is omitted. */
export function IconTile({ icon, pastel, size = 46 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = pastel ? pastelColors[pastel] : colors.surfaceVariant;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={icon}
        size={Math.round(size / 2)}
        color={pastel ? 'onPastel' : 'onSurfaceVariant'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
