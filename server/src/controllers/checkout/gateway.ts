import { ApiError } from "@foyer/contract/errors/ApiError";
import type { PaymentGateway } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";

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
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`gateway call timed out after ${GATEWAY_TIMEOUT_MS} ms`)),
      GATEWAY_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([operation(gateway), timeout]);
  } catch (error) {
    context.logger.warn({ err: error }, "gateway call failed");
    throw Object.assign(new ApiError("gateway_unavailable"), { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
