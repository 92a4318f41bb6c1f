import type { OrderLine } from "@foyer/contract/orders";

export function formatOrderLine({ qty, name }: OrderLine): string {
  return `${qty}\u00a0×\u00a0${name}`;
}
