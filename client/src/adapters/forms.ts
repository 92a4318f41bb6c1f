import type { ComponentType } from "react";
import { NativeWallClockInput } from "./NativeWallClockInput";
import type { WallClockInputProps } from "./NativeWallClockInput";

export interface FormsAdapters {
  /** A date or time picker that fills an `InputFrame`. */
  WallClockInput: ComponentType<WallClockInputProps>;
}

export const nativeFormsAdapters: FormsAdapters = { WallClockInput: NativeWallClockInput };
