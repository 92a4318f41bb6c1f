import type { SampleContext } from "./sampleContext.ts";

export async function loadSampleHub(_sample: SampleContext): Promise<void> {}
