import { ApiError } from "@foyer/contract/errors/ApiError";
import type { AppContext } from "../../../context.ts";
import { getProductsById } from "../stock.ts";
import { findPendingCheckout, getLinePrice } from "./offer.ts";
import type { Buyer, Offer } from "./offer.ts";

export async function loadOrderOffer(
  { database }: AppContext,
  buyer: Buyer,
  quantitiesByProductId: Map<string, number>,
): Promise<Offer> {
  const productsById = await getProductsById(database, [...quantitiesByProductId.keys()]);
  const offer: Offer = {
    lines: [],
    refusal: null,
    pendingCheckout: await findPendingCheckout(database, buyer.id, "order"),
    isReservable: true,
    sequenceNumbers: [],
    columns: {},
  };
  for (const [productId, qty] of quantitiesByProductId) {
    const product = productsById.get(productId);
    if (!product?.active) throw new ApiError("product_unavailable", { productId });
    const { name: title, imageFileId, stock: availableQuantity } = product;
    if (qty > availableQuantity) {
      offer.refusal ??= new ApiError("insufficient_stock", { productId, availableQuantity });
    }
    offer.lines.push({
      itemId: productId,
      title,
      imageFileId,
      qty,
      ...getLinePrice(product, buyer),
    });
  }
  return offer;
}
