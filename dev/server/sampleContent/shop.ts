import { associationRoutes } from "@foyer/contract/associations";
import { couponRoutes } from "@foyer/contract/coupons";
import type { CouponInput } from "@foyer/contract/coupons";
import { planRoutes } from "@foyer/contract/membershipPlans";
import { membershipRoutes } from "@foyer/contract/memberships";
import { orderRoutes } from "@foyer/contract/orders";
import { productRoutes } from "@foyer/contract/products";
import type { ProductInput } from "@foyer/contract/products";
import { getToday } from "@foyer/server/controllers/school";
import { memberships } from "@foyer/server/models/memberships";
import { isNull } from "drizzle-orm";
import type { UserClient } from "../apiClient.ts";
import { completePurchase } from "../purchases.ts";
import { drawProductImage } from "./productImages.ts";
import type { ProductShape } from "./productImages.ts";
import { getRelativeInstant } from "./sampleContext.ts";
import type { SampleContext } from "./sampleContext.ts";

const ASSOCIATION_NAMES = [
  "Big Band",
  "Cinema Club",
  "Green Campus",
  "Robotics Club",
  "Sports Office",
];

const BENEFITS = [
  "Member prices on every event and in the shop",
  "Access to members-only parties and outings",
  "Discounts with the union's partners in town",
  "Free loan of board games and sports gear",
];

const PRODUCTS: (ProductInput & { shape: ProductShape; hue: number })[] = [
  {
    shape: "cookie",
    hue: 200,
    name: "Chocolate chip cookie",
    category: "snack",
    priceMember: 100,
    priceRegular: 130,
    stock: 48,
  },
  {
    shape: "crisps",
    hue: 45,
    name: "Sea salt crisps",
    category: "snack",
    priceMember: 80,
    priceRegular: 110,
    stock: 60,
  },
  {
    shape: "chocolate",
    hue: 20,
    name: "Dark chocolate",
    category: "snack",
    priceMember: 150,
    priceRegular: 190,
    stock: 3,
  },
  {
    shape: "waffle",
    hue: 340,
    name: "Liège waffle",
    category: "snack",
    priceMember: 120,
    priceRegular: 150,
    stock: 0,
  },
  {
    shape: "coffee",
    hue: 30,
    name: "Flat white",
    category: "drink",
    priceMember: 120,
    priceRegular: 180,
    stock: 200,
  },
  {
    shape: "can",
    hue: 170,
    name: "Peach iced tea",
    category: "drink",
    priceMember: 100,
    priceRegular: 140,
    stock: 72,
  },
  {
    shape: "bottle",
    hue: 130,
    name: "Lemonade",
    category: "drink",
    priceMember: 130,
    priceRegular: 170,
    stock: 36,
  },
  {
    shape: "hoodie",
    hue: 260,
    name: "Campus hoodie",
    category: "merch",
    priceMember: 2800,
    priceRegular: 3500,
    stock: 25,
  },
  {
    shape: "tote",
    hue: 150,
    name: "Tote bag",
    category: "merch",
    priceMember: 600,
    priceRegular: 900,
    stock: 40,
  },
  {
    shape: "mug",
    hue: 220,
    name: "Union mug",
    category: "merch",
    priceMember: 550,
    priceRegular: 750,
    stock: 18,
  },
];

const COUPONS: Omit<CouponInput, "expiresAt">[] = [
  { code: "WELCOME10", kind: "percent", value: 10, scope: "all", maxUses: 500, isListed: true },
  {
    code: "SNACKBREAK",
    kind: "amount",
    value: 50,
    scope: "shop",
    maxUses: 200,
    membersOnly: true,
    isListed: true,
  },
  { code: "VOLUNTEER", kind: "percent", value: 50, scope: "events", maxUses: 25 },
];

interface SampleOrder {
  quantities: Partial<Record<ProductShape, number>>;
  status: "paid" | "ready" | "collected";
  couponCode?: string;
}

/** The first two belong to the member test login. */
const ORDERS: SampleOrder[] = [
  { quantities: { coffee: 1, cookie: 1 }, status: "collected" },
  { quantities: { hoodie: 1, tote: 1 }, status: "ready", couponCode: "WELCOME10" },
  { quantities: { can: 2, crisps: 2 }, status: "ready" },
  { quantities: { mug: 1 }, status: "paid" },
  { quantities: { bottle: 3, cookie: 3, chocolate: 1 }, status: "paid" },
  { quantities: { hoodie: 1 }, status: "paid" },
];

/** Puts the existing members on this academic year's plan, and sells it by card and in cash. */
async function loadPlan({ context, admin, students }: SampleContext): Promise<void> {
  const today = getToday(context);
  const startYear = Number(today.slice(0, 4)) - (today.slice(5) < "09-01" ? 1 : 0);
  const period = { validFrom: `${startYear}-09-01`, validTo: `${startYear + 1}-08-31` };
  const { id: planId } = await admin.callRoute(planRoutes.create, {
    body: {
      name: `Membership ${startYear}–${startYear + 1}`,
      price: 2000,
      benefits: BENEFITS,
      ...period,
    },
  });
  await context.database
    .update(memberships)
    .set({ planId, ...period })
    .where(isNull(memberships.planId));

  const [cardBuyer, , cashBuyer] = students.slice(-3);
  if (!cardBuyer || !cashBuyer)
    throw new Error(`students.length is ${students.length}, expected at least 3`);
  await completePurchase(cardBuyer, { kind: "membership", planId });
  await admin.callRoute(membershipRoutes.grant, {
    body: { userId: cashBuyer.id, planId, paymentMethod: "cash" },
  });
}

async function loadProducts(staff: UserClient): Promise<Map<string, string>> {
  const entries = PRODUCTS.map(async ({ shape, hue, ...input }) => {
    const imageFileId = await staff.uploadFile(await drawProductImage(shape, hue));
    const product = await staff.callRoute(productRoutes.create, {
      body: { ...input, imageFileId },
    });
    return [shape, product.id] as const;
  });
  return new Map(await Promise.all(entries));
}

async function loadOrders(
  { staff, member, students }: SampleContext,
  productIds: Map<string, string>,
): Promise<void> {
  for (const [index, { quantities, status, couponCode }] of ORDERS.entries()) {
    const lines = Object.entries(quantities).map(([shape, qty]) => ({
      productId: String(productIds.get(shape)),
      qty,
    }));
    const { orderId } = await completePurchase(students[index - 2] ?? member, {
      kind: "order",
      lines,
      couponCode,
    });
    const params = { id: String(orderId) };
    if (status !== "paid") await staff.callRoute(orderRoutes.markReady, { params });
    if (status === "collected") await staff.callRoute(orderRoutes.collect, { params });
  }
}

export async function loadSampleShop(sample: SampleContext): Promise<void> {
  const { context, staff, admin } = sample;
  // A name or code that was already created by hand gets a 409, which is ignored.
  for (const name of ASSOCIATION_NAMES)
    await admin.sendRequest(associationRoutes.create, { body: { name } });
  for (const coupon of COUPONS) {
    await staff.sendRequest(couponRoutes.create, {
      body: { ...coupon, expiresAt: getRelativeInstant(context, 60, "23:59") },
    });
  }
  await loadPlan(sample);
  await loadOrders(sample, await loadProducts(staff));
}
