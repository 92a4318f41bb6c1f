import type { SampleContext } from "./sampleContext.ts";

export async function loadSampleEvents(_sample: SampleContext): Promise<void> {}
