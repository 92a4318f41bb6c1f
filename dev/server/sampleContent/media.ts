import type { SampleContext } from "./sampleContext.ts";

export async function loadSampleMedia(_sample: SampleContext): Promise<void> {}
