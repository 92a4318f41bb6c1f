import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { WallClockField } from "./WallClockField";
import type { ClearableFieldProps } from "./WallClockField";

/** Holds `HH:mm`. */
export function TimeField<Values extends FieldValues>(
  props: ClearableFieldProps<Values>,
): ReactElement {
  return <WallClockField<Values> {...props} mode="time" />;
}
