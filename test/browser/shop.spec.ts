import { insertProduct } from "../support/checkoutFixtures.ts";
import { buyProduct } from "../support/shopFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { test } from "./support/fakeCamera.ts";
import { expect } from "./support/fixtures.ts";
import { payInSheet } from "./support/payment.ts";

test("acceptance check 2: Shop and Wallet show their empty states", async ({ openApp }) => {
  const { page } = await openApp({ user: "student", path: "/shop" });
  await expect(page.getByText("Nothing on sale yet")).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Wallet" }).click();
  await expect(page.getByText("Your wallet is empty")).toBeVisible();
});

test("acceptance check 7: a quantity above the stock blocks checkout", async ({
  server,
  openApp,
}) => {
  const product = await insertProduct(server, { stock: 2 });
  await insertProduct(server, { name: "Mug", category: "merch" });
  const { page } = await openApp({ user: "student", path: "/shop" });
  await page.getByRole("tab", { name: "Drinks" }).click();
  await page.getByRole("button", { name: "Add Iced tea" }).click();
  await expect(page.getByRole("button", { name: "Add Mug" })).toBeHidden();
  await page.getByRole("button", { name: "Increase Iced tea" }).click();
  await page.getByRole("button", { name: "Increase Iced tea" }).click();
  await expect(page.getByText("3 items")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "View cart" }).click();
  await expect(page.getByRole("alert")).toContainText("Only 2 left");
  await expect(page.getByRole("button", { name: "Check out" })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Take 2" }).click();
  await buyProduct(await server.createUser(), product.id);
  await page.getByRole("button", { name: "Check out" }).click();
  await expect(page.getByText("Only 1 left").filter({ visible: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Pay/ })).toBeHidden();
});

test("the cart survives a restart and a declined payment, and empties once paid", async ({
  server,
  openApp,
}) => {
  await insertProduct(server);
  const { page } = await openApp({ user: "member", path: "/shop" });
  await page.getByRole("button", { name: "Add Iced tea" }).click();
  await page.getByRole("button", { name: "Increase Iced tea" }).click();
  await page.getByRole("button", { name: "View cart" }).click();
  await page.getByRole("button", { name: "Check out" }).click();
  await expect(page.getByRole("button", { name: "Pay €2.00" })).toBeVisible();
  await payInSheet(page, "decline");
  await expect(page.getByText("Payment not completed")).toBeVisible();

  await page.goto("/shop");
  await expect(page.getByText("2 items")).toBeVisible();
  await page.getByRole("button", { name: "View cart" }).click();
  await page.getByRole("button", { name: "Check out" }).click();
  await payInSheet(page, "succeed");
  await expect(page.getByRole("img", { name: "Pickup QR code" })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: /Order 1.*Preparing/ })).toBeVisible();
  await expect(page.getByText("8 in stock")).toBeVisible();
  await expect(page.getByRole("button", { name: "View cart" })).toBeHidden();
});

test("acceptance check 8: a ready order is handed over once", async ({
  server,
  openApp,
  camera,
}) => {
  const student = await server.signInAs("student");
  const order = await buyProduct(student, (await insertProduct(server)).id, 2);
  const { page: buyerPage } = await openApp({ user: student, path: `/orders/${order.id}` });
  await camera.showPicture(await buyerPage.getByTestId("qr-code").screenshot());

  const { page } = await openApp({
    user: "staff",
    path: "/console/orders",
    permissions: ["camera"],
  });
  await page.getByRole("button", { name: "Mark ready" }).click();
  await expect(page.getByText("No orders to prepare")).toBeVisible();
  await page.getByRole("tab", { name: "Ready for pickup" }).click();
  await page.getByRole("button", { name: "Scan the code" }).click();
  await expect(page.getByTestId("scan-result")).toContainText("Iced tea");
  await page.getByRole("button", { name: "Hand over" }).click();
  await expect(buyerPage.getByText("Collected", { exact: true })).toBeVisible();
  await expect(buyerPage.getByTestId("qr-code")).toBeHidden();

  await page.reload();
  await expect(page.getByTestId("scan-result")).toContainText(/Already collected at \d\d:\d\d/);
});
