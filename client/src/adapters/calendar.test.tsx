import { File, Paths } from "expo-file-system";
import { decodeIcsFile } from "../services/ics/decoding";
import { nativeCalendarAdapters } from "./calendar";

test("readFileBytes returns bytes that decodeIcsFile decodes, invalid ones included", async () => {
  const file = new File(Paths.cache, "timetable.ics");
  file.write(new Uint8Array([0x5a, 0x6f, 0xc3, 0xa9, 0xff]));
  expect(decodeIcsFile(await nativeCalendarAdapters.readFileBytes(file.uri))).toBe("Zoé\ufffd");
});
