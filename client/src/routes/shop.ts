import { CardScreen } from "../screens/card/CardScreen";
import { CartScreen } from "../screens/shop/CartScreen";
import { OrderScreen } from "../screens/shop/OrderScreen";
import { ConsoleCouponsScreen } from "../screens/shopConsole/ConsoleCouponsScreen";
import { ConsoleProductsScreen } from "../screens/shopConsole/ConsoleProductsScreen";
import { EditCouponScreen, NewCouponScreen } from "../screens/shopConsole/CouponFormScreens";
import { PickupQueueScreen } from "../screens/shopConsole/PickupQueueScreen";
import { EditProductScreen, NewProductScreen } from "../screens/shopConsole/ProductFormScreens";
import { WalletScreen } from "../screens/wallet/WalletScreen";
import type { ConsoleEntry, ScreenDefinitions } from "./definition";

export type ShopParams = {
  Cart: undefined;
  Order: { orderId: string };
  Card: undefined;
  Wallet: undefined;
  PickupQueue: undefined;
  ConsoleProducts: undefined;
  NewProduct: undefined;
  EditProduct: { productId: string };
  ConsoleCoupons: undefined;
  NewCoupon: undefined;
  EditCoupon: { couponId: string };
};

export const shopScreens: ScreenDefinitions<ShopParams> = {
  Cart: { component: CartScreen, path: "cart", role: "student" },
  Order: { component: OrderScreen, path: "orders/:orderId", role: "student" },
  Card: { component: CardScreen, path: "card", role: "student" },
  Wallet: { component: WalletScreen, path: "wallet", role: "student" },
  PickupQueue: { component: PickupQueueScreen, path: "console/orders", role: "staff" },
  ConsoleProducts: { component: ConsoleProductsScreen, path: "console/products", role: "staff" },
  NewProduct: { component: NewProductScreen, path: "console/products/new", role: "staff" },
  EditProduct: { component: EditProductScreen, path: "console/products/:productId", role: "staff" },
  ConsoleCoupons: { component: ConsoleCouponsScreen, path: "console/coupons", role: "staff" },
  NewCoupon: { component: NewCouponScreen, path: "console/coupons/new", role: "staff" },
  EditCoupon: { component: EditCouponScreen, path: "console/coupons/:couponId", role: "staff" },
};

export const shopConsoleEntries: ConsoleEntry[] = [
  { group: "inbox", labelKey: "shop.queue.title", icon: "shopping-bag", screen: "PickupQueue" },
  {
    group: "shop",
    labelKey: "shop.products.title",
    icon: "inventory-2",
    screen: "ConsoleProducts",
  },
  { group: "shop", labelKey: "shop.coupons.title", icon: "local-offer", screen: "ConsoleCoupons" },
];
