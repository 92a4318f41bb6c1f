import type { CodeGenerator } from "@foyer/server/adapters/codeGenerator";

const CODES = ["482913", "157024", "730568", "264891", "905437", "618250", "349706"] as const;

/** Cycles through a fixed list of codes. */
export class FakeCodeGenerator implements CodeGenerator {
  private issuedCount = 0;

  generateCode(): string {
    return CODES[this.issuedCount++ % CODES.length] ?? CODES[0];
  }
}
