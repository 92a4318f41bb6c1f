import { salesRoutes, sumSales } from "@foyer/contract/sales";
import type { SalesAmounts, SalesQuery, SalesRow } from "@foyer/contract/sales";
import type { UseQueryResult } from "@tanstack/react-query";
import { fetchApiFile } from "./api";
import { useRouteQuery } from "./routeHooks";

export function useSalesTotals(query: SalesQuery): UseQueryResult<SalesRow[]> {
  return useRouteQuery(salesRoutes.getTotals, { query }, { select: (totals) => totals.items });
}

export function fetchSalesCsv(query: SalesQuery): Promise<Uint8Array<ArrayBuffer>> {
  return fetchApiFile(salesRoutes.exportTotals, { query });
}

/** Sums `rows` by label, in the order of first appearance. */
export function groupSales(
  rows: SalesRow[],
  getLabel: (row: SalesRow) => string,
): (SalesAmounts & { label: string })[] {
  const rowsByLabel = new Map<string, SalesRow[]>();
  for (const row of rows) {
    const label = getLabel(row);
    rowsByLabel.set(label, [...(rowsByLabel.get(label) ?? []), row]);
  }
  return [...rowsByLabel].map(([label, groupRows]) => ({ label, ...sumSales(groupRows) }));
}
