import type { ApiError } from "@foyer/contract/errors/ApiError";
import { getUnitPrice } from "@foyer/contract/pricing";
import type { Prices } from "@foyer/contract/pricing";
import { sql } from "drizzle-orm";
import type { Database } from "../../../database/connection.ts";
import { prepareQuery } from "../../../database/prepareQuery.ts";
import { checkouts } from "../../../models/checkouts.ts";
import type { CheckoutRow, StoredLine } from "../../../models/checkouts.ts";

export interface Buyer {
  id: string;
  isMember: boolean;
}

/** What a request would buy now. It is read without locks; the writes check again what can race. */
export interface Offer {
  lines: StoredLine[];
  /** Why it cannot be bought. It is returned, not thrown, because a reservation overrides it. */
  refusal: ApiError | null;
  /** The buyer's pending checkout for the same event, or else of the same kind. */
  pendingCheckout: CheckoutRow | undefined;
  /** False while other buyers' reservations hold the remaining capacity. */
  isReservable: boolean;
  /** One per ticket to create. */
  sequenceNumbers: number[];
  columns: Partial<Pick<CheckoutRow, "eventId" | "planId" | "validFrom" | "validTo">>;
}

const selectPendingCheckout = prepareQuery("select_pending_checkout", (database) =>
  database
    .select()
    .from(checkouts)
    .where(
      sql`user_id = ${sql.placeholder("userId")} and status = 'pending'
        and coalesce(event_id::text, kind) = ${sql.placeholder("eventIdOrKind")}`,
    ),
);

export async function findPendingCheckout(
  database: Database,
  userId: string,
  eventIdOrKind: string,
): Promise<CheckoutRow | undefined> {
  const [checkout] = await selectPendingCheckout(database, { userId, eventIdOrKind });
  return checkout;
}

export function getLinePrice(
  prices: Prices,
  buyer: Buyer,
): Pick<StoredLine, "unitPrice" | "isMemberPrice"> {
  const unitPrice = getUnitPrice(prices, buyer.isMember);
  return { unitPrice, isMemberPrice: unitPrice !== prices.priceRegular };
}
