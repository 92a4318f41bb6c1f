import { File, Paths } from "expo-file-system";
import { nativeCalendarAdapters } from "./calendar";

test("readTextFile decodes UTF-8 and replaces invalid bytes", async () => {
  const file = new File(Paths.cache, "timetable.ics");
  file.write(new Uint8Array([0x5a, 0x6f, 0xc3, 0xa9, 0xff]));
  expect(await nativeCalendarAdapters.readTextFile(file.uri)).toBe("Zoé\ufffd");
});
