import type { SampleContext } from "./sampleContext.ts";

export async function loadSampleCalendar(_sample: SampleContext): Promise<void> {}
