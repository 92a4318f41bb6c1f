import { carpoolRoutes } from "@foyer/contract/carpools";
import type { CarpoolInput } from "@foyer/contract/carpools";
import { couponRoutes } from "@foyer/contract/coupons";
import { hubEntryRoutes } from "@foyer/contract/hubEntries";
import type { HubEntryInput } from "@foyer/contract/hubEntries";
import type { ApiClient } from "../../dev/server/apiClient.ts";

const DISTANT_INSTANT = "2099-06-12T15:30:00.000Z";

export const HOUSING_LISTING = {
  section: "housing",
  title: "Studio by the park",
  body: "Furnished, 19 m².",
  rent: 48_000,
  contact: "owner@rentals.example",
} satisfies HubEntryInput;

export function createHubEntry(staff: ApiClient, body: HubEntryInput) {
  return staff.callRoute(hubEntryRoutes.create, { body });
}

export function createPartnerCoupon(
  staff: ApiClient,
  values: { partnerId: string; code: string; membersOnly?: boolean; isListed?: boolean },
) {
  return staff.callRoute(couponRoutes.create, {
    body: {
      kind: "percent",
      value: 10,
      scope: "all",
      maxUses: 100,
      expiresAt: DISTANT_INSTANT,
      isListed: true,
      ...values,
    },
  });
}

export function createCarpool(author: ApiClient, values: Partial<CarpoolInput> = {}) {
  return author.callRoute(carpoolRoutes.create, {
    body: { from: "Campus", to: "Grenoble", departAt: DISTANT_INSTANT, seats: 2, ...values },
  });
}
