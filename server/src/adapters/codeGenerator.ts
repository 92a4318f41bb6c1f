import { randomInt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH } from "@foyer/contract/auth";

export interface CodeGenerator {
  generateCode(): string;
}

export const randomCodeGenerator: CodeGenerator = {
  generateCode: () =>
    String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0"),
};
