import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { WallClockField } from "./WallClockField";
import type { ClearableFieldProps } from "./WallClockField";

/** Holds `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>(
  props: ClearableFieldProps<Values>,
): ReactElement {
  return <WallClockField<Values> {...props} mode="date" />;
}
