import { MAX_LINE_QUANTITY } from "@foyer/contract/checkout";
import type { ReactElement } from "react";
import { QuantityStepper } from "../../components/controls/QuantityStepper";
import { setCartQuantity } from "../../services/cart";
import type { CartLine } from "../../services/cartRules";

/** `qty` may exceed `product.stock`, which can be stale. The cart validates against a fresh one. */
export function CartStepper({ product, qty }: CartLine): ReactElement {
  return (
    <QuantityStepper
      label={product.name}
      value={qty}
      min={0}
      max={MAX_LINE_QUANTITY}
      onChange={(nextQty) => setCartQuantity(product, nextQty)}
    />
  );
}
