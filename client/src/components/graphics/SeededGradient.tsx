import { useId } from "react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

/** Base hues whose neighbours blend well; yellows turn muddy when darkened. */
const BASE_HUES = [262, 195, 338, 10, 160, 222, 300, 240, 282];

function selectHue(seed: string): number {
  let hash = 0;
  for (const character of seed) hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  return BASE_HUES[hash % BASE_HUES.length] ?? 0;
}

/** Fills its parent with two glows on a dark ground. The same `seed` gives the same colours. */
export function SeededGradient({ seed }: { seed: string }): ReactElement {
  const gradientId = useId();
  const hue = selectHue(seed);
  const glows = [
    {
      id: `${gradientId}low`,
      cx: 15,
      cy: 57,
      radius: 60,
      color: `hsl(${(hue + 328) % 360}, 74%, 50%)`,
    },
    {
      id: `${gradientId}high`,
      cx: 78,
      cy: 24,
      radius: 39,
      color: `hsl(${(hue + 62) % 360}, 78%, 63%)`,
    },
  ];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 70"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {glows.map(({ id, cx, cy, radius, color }) => (
          <RadialGradient
            key={id}
            id={id}
            gradientUnits="userSpaceOnUse"
            cx={cx}
            cy={cy}
            r={radius}
          >
            <Stop offset={0} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width={100} height={70} fill={`hsl(${hue}, 64%, 26%)`} />
      {glows.map(({ id }) => (
        <Rect key={id} width={100} height={70} fill={`url(#${id})`} />
      ))}
    </Svg>
  );
}
