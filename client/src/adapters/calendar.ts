import { File } from "expo-file-system";

export interface CalendarAdapters {
  readFileBytes: (uri: string) => Promise<Uint8Array>;
}

export const nativeCalendarAdapters: CalendarAdapters = {
  readFileBytes: (uri) => new File(uri).bytes(),
};
