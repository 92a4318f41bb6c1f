import type { CalendarSource } from "@foyer/contract/calendar";
import type { IconName } from "../graphics/Icon";
import type { Tone } from "../theme/tokens";

interface SourceStyle {
  icon: IconName;
  tone: Tone;
  surfaceClassName: string;
  /** Each source has its own shape, so that colour is not the only signal. */
  markerClassName: string;
}

export const SOURCE_STYLES: Record<CalendarSource, SourceStyle> = {
  event: {
    icon: "celebration",
    tone: "warning",
    surfaceClassName: "border-warning bg-warning-soft",
    markerClassName: "h-1.5 w-1.5 rotate-45 bg-warning",
  },
  class: {
    icon: "school",
    tone: "accent",
    surfaceClassName: "border-accent bg-accent-soft",
    markerClassName: "h-1.5 w-1.5 rounded-full bg-accent",
  },
  menu: {
    icon: "restaurant",
    tone: "success",
    surfaceClassName: "border-success bg-success-soft",
    markerClassName: "h-[3px] w-2 rounded-full bg-success",
  },
};
