const MILLISECONDS_PER_HOUR = 3_600_000;

/** Returns a VCALENDAR of `lines`, which are properties or the results of `buildEvent`. */
export function buildCalendar(...lines: string[]) {
  return ["BEGIN:VCALENDAR", "VERSION:2.0", ...lines, "END:VCALENDAR", ""].join("\r\n");
}

export function buildEvent(...lines: string[]) {
  return ["BEGIN:VEVENT", ...lines, "END:VEVENT"].join("\r\n");
}

/** Returns a one-hour VEVENT. `start` is an iCalendar date-time such as `20270111T080000`. */
export function buildClass(title: string, start: string, ...lines: string[]) {
  return buildEvent(`SUMMARY:${title}`, `DTSTART:${start}`, "DURATION:PT1H", ...lines);
}

/** Returns a timetable of single sessions in 2027, of about 1,040 bytes each: 5,000 make 5 MB. */
export function buildLargeTimetable(sessionCount: number) {
  const events = Array.from({ length: sessionCount }, (_value, index) => {
    const hourOffset = Math.floor(index / 14) * 24 + (index % 14);
    const start = new Date(Date.UTC(2027, 0, 1, 7) + hourOffset * MILLISECONDS_PER_HOUR);
    const number = String(index).padStart(5, "0");
    return buildEvent(
      `UID:${number}${"0123456789ABCDEF".repeat(7)}@timetable.example`,
      `DTSTART;TZID=Europe/Paris:${start.toISOString().replace(/[-:]|\..*/g, "")}`,
      "DURATION:PT55M",
      `SUMMARY:${number}${" Mécanique des fluides - travaux dirigés\r\n ".repeat(13)}.`,
      `LOCATION:${"Bâtiment Curie\\, amphithéâtre 2\\; \r\n ".repeat(4)}B204`,
    );
  });
  return buildCalendar("X-WR-CALNAME:Engineering", ...events);
}
