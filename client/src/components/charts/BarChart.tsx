import { useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { Text } from "../text/Text";
import { useTheme } from "../theme/useTheme";

const PLOT_HEIGHT = 120;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.72;
const GRID_LINE_OFFSETS = [0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5];

interface BarChartProps {
  /** What a screen reader says in place of the chart. */
  label: string;
  values: number[];
  startLabel: string;
  endLabel: string;
}

export function BarChart({ label, values, startLabel, endLabel }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maximum = Math.max(1, ...values);
  const slotWidth = width / values.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const axisLabels = values.length > 1 ? [startLabel, endLabel] : [startLabel];

  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-2">
      <View className="items-end justify-between" style={{ height: PLOT_HEIGHT }}>
        <Text variant="caption" tone="muted" className="-mt-2">
          {maximum}
        </Text>
        <Text variant="caption" tone="muted" className="-mb-2">
          0
        </Text>
      </View>
      <View
        className="flex-1 gap-1.5"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={PLOT_HEIGHT}>
          {GRID_LINE_OFFSETS.map((offset) => (
            <Line key={offset} x1={0} x2={width} y1={offset} y2={offset} stroke={colors.border} />
          ))}
          {values.map((value, index) => {
            const height = (value / maximum) * PLOT_HEIGHT;
            return (
              <Rect
                key={index}
                x={index * slotWidth + (slotWidth - barWidth) / 2}
                y={PLOT_HEIGHT - height}
                width={barWidth}
                height={height}
                rx={2}
                fill={colors.accent}
              />
            );
          })}
        </Svg>
        <View
          className={`flex-row gap-3 ${values.length > 1 ? "justify-between" : "justify-center"}`}
        >
          {axisLabels.map((text, index) => (
            <Text key={index} variant="caption" tone="muted" className="shrink">
              {text}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
