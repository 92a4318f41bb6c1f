import { File } from "expo-file-system";

export interface CalendarAdapters {
  /** Reads a picked file as UTF-8. */
  readTextFile: (uri: string) => Promise<string>;
}

export const nativeCalendarAdapters: CalendarAdapters = {
  // On iOS, `File.text` throws on bytes that are not text; those must get "not a calendar".
  readTextFile: async (uri) => new TextDecoder().decode(await new File(uri).bytes()),
};
