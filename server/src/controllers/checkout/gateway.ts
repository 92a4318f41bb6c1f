import { ApiError } from "@foyer/contract/errors/ApiError";
import type { PaymentGateway } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";
import { enforceTimeout } from "../timeout.ts";

const GATEWAY_TIMEOUT_MS = 8000;

export function requireGateway({ paymentGateway }: AppContext): PaymentGateway {
  if (!paymentGateway) throw new ApiError("payments_unavailable");
  return paymentGateway;
}

/**
 * Runs `operation` with a timeout. A failure becomes `gateway_unavailable`, with the original error
 * as its `cause`. Never call it inside a transaction.
 */
export async function callGateway<Result>(
  context: AppContext,
  operation: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  const gateway = requireGateway(context);
  try {
    return await enforceTimeout(operation(gateway), GATEWAY_TIMEOUT_MS, "gateway call");
  } catch (error) {
    context.logger.warn({ err: error }, "gateway call failed");
    throw Object.assign(new ApiError("gateway_unavailable"), { cause: error });
  }
}
