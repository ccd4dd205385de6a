import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { useTheme } from '@/theme/ThemeProvider';
import { fontFamilies } from '@/theme/typography';

import { AppText } from './AppText';

interface TrendPoint {
  label: string;
  value: number;
}

interface TrendChartProps {
  /** The accessible name. */
  label: string;
  points: readonly TrendPoint[];
  min: number;
  max: number;
  /** The trend in words, rendered below the chart. */
  summary: string;
}

const CHART_HEIGHT = 160;
const MAX_DOT_COUNT = 16;

/** Separates the lowest grid line from the x-axis labels. */
const BOTTOM_MARGIN_FRACTION = 0.07;

export function TrendChart({ label, points, min, max, summary }: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // Labels can repeat, so the index identifies a point on the x axis.
  const data = points.map(({ value }, pointIndex) => ({ pointKey: String(pointIndex), value }));

  return (
    <View>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={label}
            data={data}
            xKey="pointKey"
            yKey="value"
            yDomain={[min - (max - min) * BOTTOM_MARGIN_FRACTION, max]}
            formatXLabel={(pointKey) => points[Number(pointKey)]?.label ?? ''}
            width={width}
            height={CHART_HEIGHT}
            area
            areaFill={{ fromOpacity: 0.22, toOpacity: 0.1 }}
            dots={{
              visible: points.length <= MAX_DOT_COUNT,
              radius: 5,
              fill: colors.primary,
              strokeWidth: 0,
            }}
            showHorizontalGridLines
            theme={{
              background: 'transparent',
              plotBackground: 'transparent',
              grid: colors.outline,
              axis: colors.outline,
              text: colors.onSurfaceVariant,
              mutedText: colors.onSurfaceVariant,
              series: [colors.primary],
              typography: { fontFamily: fontFamilies.regular, axisLabelSize: 13 },
            }}
          />
        )}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {summary}
      </AppText>
    </View>
  );
}
