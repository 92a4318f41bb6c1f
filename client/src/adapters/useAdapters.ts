import { createContext, useContext } from "react";
import type { AccountAdapters } from "./account";
import type { CalendarAdapters } from "./calendar";
import type { CoreAdapters } from "./core";
import type { FormsAdapters } from "./forms";
import type { HubAdapters } from "./hub";
import type { MediaAdapters } from "./media";
import type { ScannerAdapters } from "./scanner";
import type { TicketsAdapters } from "./tickets";

/** Every device capability that the entry point passes to `<App>`. */
export type Adapters = AccountAdapters &
  CalendarAdapters &
  CoreAdapters &
  FormsAdapters &
  HubAdapters &
  MediaAdapters &
  ScannerAdapters &
  TicketsAdapters;

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error("useAdapters() was called outside AdaptersContext");
  return adapters;
}
