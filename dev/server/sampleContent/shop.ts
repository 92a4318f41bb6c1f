import type { SampleContext } from "./sampleContext.ts";

export async function loadSampleShop(_sample: SampleContext): Promise<void> {}
