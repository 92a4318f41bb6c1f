import type { SampleContext } from "./sampleContext.ts";

export async function loadSampleFeed(_sample: SampleContext): Promise<void> {}
