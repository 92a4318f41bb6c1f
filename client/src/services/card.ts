import { cardRoutes } from "@foyer/contract/card";
import type { MemberCard } from "@foyer/contract/card";
import { getMembershipStatus } from "@foyer/contract/memberships";
import type { UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { useRouteQuery } from "./routeHooks";
import { useToday } from "./useToday";

/** A stored card starts and expires on its dates, also without a connection. */
function applyCurrentStatus(card: MemberCard, today: string): MemberCard {
  const { membership } = card;
  if (!membership) return card;
  const status = getMembershipStatus(membership, membership.status === "revoked", today);
  return { ...card, membership: { ...membership, status } };
}

export function useCard(): UseQueryResult<MemberCard> {
  const today = useToday();
  return useRouteQuery(
    cardRoutes.get,
    {},
    { persistence: "permanent", select: (card) => applyCurrentStatus(card, today) },
  );
}

export async function fetchCardPassUrl(): Promise<string> {
  return (await callApi(cardRoutes.getPassLink)).url;
}
