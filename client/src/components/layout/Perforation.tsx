import type { ReactElement } from "react";
import Svg, { Line } from "react-native-svg";
import { useTheme } from "../theme/useTheme";

/** A ticket's tear line. It is an SVG because iOS cannot dash a single side of a border. */
export function Perforation(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line
        x1={0}
        x2="100%"
        y1={1}
        y2={1}
        stroke={colors.border}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}
