import { associationRoutes } from "@foyer/contract/associations";
import { userRoutes } from "@foyer/contract/users";
import { readFile } from "node:fs/promises";
import { couponRoutes } from "@foyer/contract/coupons";
import { productRoutes } from "@foyer/contract/products";
import { profileRoutes } from "@foyer/contract/profile";
import { buyProduct } from "../support/shopFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { expect, test } from "./support/fixtures.ts";

async function clickButtons(scope, ...names) {
  for (const name of names) await scope.getByRole("button", { name, exact: true }).click();
}

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

test("a product edit keeps a concurrent sale, and a refund restores the stock", async ({
  server,
  openApp,
}) => {
  const { page } = await openApp({ user: "staff", path: "/console" });
  await clickButtons(page, "Products", "New product");
  await fillFields(page, { Name: "Mug", "Regular price": "7,50", "Member price": "5.5" });
  await clickButtons(page, "Save");
  await expect(page.getByText("Fill in this field")).toBeVisible();
  await expectAccessible(page);
  await fillFields(page, { Stock: "10" });
  await clickButtons(page, "Save", /Mug €7.50 · Members €5.50 10 in stock/);

  await fillFields(page, { Name: "Union mug" });
  const student = await server.signInAs("student");
  const [product] = (await student.callRoute(productRoutes.list)).items;
  await buyProduct(student, product.id, 3);
  await clickButtons(page, "Save");
  await expect(page.getByRole("button", { name: /Union mug.* 7 in stock/ })).toBeVisible();

  await clickButtons(page, "Back", /Shop orders/, "Refund");
  await expect(page.getByRole("alertdialog")).toContainText("Sample Student gets €22.50 back");
  await clickButtons(page.getByRole("alertdialog"), "Refund");
  await expect(page.getByText("No orders to prepare")).toBeVisible();
  await clickButtons(page, "Back", "Products");
  await expect(page.getByRole("button", { name: /Union mug.* 10 in stock/ })).toBeVisible();
});

test("staff create a coupon and change its kind", async ({ server, openApp }) => {
  const { page } = await openApp({ user: "staff", path: "/console/coupons" });
  await clickButtons(page, "New coupon");
  await fillFields(page, {
    Code: " spring ",
    "Percent off": "15",
    "Maximum uses": "50",
    "Valid until, date": "2099-06-30",
    "Valid until, time": "23:59",
  });
  await page.getByRole("switch", { name: "Show in the app" }).click();
  await clickButtons(page, "Save", /SPRING 15% off in the shop/);

  await page.getByRole("radio", { name: "Fixed amount" }).click();
  await expect(page.getByLabel("Amount off")).toHaveValue("");
  await fillFields(page, { "Amount off": "1,50" });
  await clickButtons(page, "Save");
  await expect(page.getByRole("button", { name: /SPRING €1.50 off in the shop/ })).toBeVisible();
  const { items } = await (await server.signInAs("student")).callRoute(couponRoutes.listUsable);
  expect(items).toMatchObject([
    { code: "SPRING", value: 150, expiresAt: "2099-06-30T21:59:00.000Z" },
  ]);
});

test("an admin manages associations, plans, roles and memberships, and exports the totals", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser("student", { displayName: "Maëlle Le Goff" });
  const { page } = await openApp({ user: "admin", path: "/console" });
  await clickButtons(page, "Associations", "New association");
  await fillFields(page, { Name: "Big Band" });
  await clickButtons(page, "Save");
  await expect(page.getByRole("button", { name: "Delete Big Band" })).toBeVisible();

  await clickButtons(page, "Back", "Membership plans", "New plan");
  await fillFields(page, {
    Name: "Full year",
    Price: "20",
    "Last day": "2099-08-31",
    Benefits: "Member prices\n\nFree cloakroom\n",
  });
  await clickButtons(page, "Save");
  await expect(page.getByRole("button", { name: /Full year.*€20.00/ })).toBeVisible();

  await clickButtons(page, "Back", "Users");
  await fillFields(page, { "Name or e-mail address": "maelle" });
  await expect(page.getByRole("button", { name: /Sample Admin/ })).toBeHidden();
  await clickButtons(page, /Maëlle Le Goff/, "Grant a membership", "Full year", "Grant");
  await expect(page.getByText("Active", { exact: true })).toBeVisible();
  expect((await user.callRoute(profileRoutes.get)).roles).toContain("member");
  await expectAccessible(page);
  await clickButtons(page, "Revoke");
  await clickButtons(page.getByRole("alertdialog"), "Revoke");
  await expect(page.getByText("Revoked", { exact: true })).toBeVisible();
  await page.getByRole("checkbox", { name: "Editor" }).click();
  await page.getByRole("checkbox", { name: "Big Band" }).click();
  await clickButtons(page, "Save roles");
  await expect(page.getByRole("button", { name: /Maëlle Le Goff.*Editor/ })).toBeVisible();
  expect(await user.callRoute(profileRoutes.get)).toMatchObject({
    roles: ["student", "editor"],
    associationIds: [expect.any(String)],
  });

  await clickButtons(page, "Back", "Sales totals");
  const download = page.waitForEvent("download");
  await clickButtons(page, "Export as CSV");
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "Memberships,Cash,1,20,0,20,EUR",
  );
  await expectAccessible(page);
});

test("an admin renames and deletes an association", async ({ server, openApp }) => {
  const admin = await server.signInAs("admin");
  await admin.callRoute(associationRoutes.create, { body: { name: "Chess" } });
  const { page } = await openApp({ user: admin, path: "/console/associations" });
  await page.getByText("Chess", { exact: true }).click();
  await page.getByLabel("Name", { exact: true }).fill("Board games");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Delete Board games" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Deleted")).toBeVisible();
  await expect(page.getByRole("button", { name: /Chess|Board games/ })).toHaveCount(0);
});

test("saving associationIds does not restore a role that was removed meanwhile", async ({
  server,
  openApp,
}) => {
  const admin = await server.signInAs("admin");
  const params = { id: (await server.createUser("staff")).id };
  const { id } = await admin.callRoute(associationRoutes.create, { body: { name: "Chess" } });
  const { page } = await openApp({ user: admin, path: `/console/users/${params.id}` });
  await page.getByRole("checkbox", { name: "Chess" }).click();
  await admin.callRoute(userRoutes.update, { params, body: { roles: [] } });

  await page.getByRole("button", { name: "Grant a membership" }).click();
  await page.getByRole("button", { name: "Choose the dates" }).click();
  await page.getByLabel("Last day").fill("31/8/2099");
  await page.getByRole("button", { name: "Grant", exact: true }).click();
  await expect(page.getByText(/31 Aug 2099/)).toBeVisible();
  await page.getByRole("button", { name: /^Save/ }).click();
  await expect(page.getByText("Saved")).toBeVisible();
  expect(await admin.callRoute(userRoutes.get, { params })).toMatchObject({
    roles: ["student", "member"],
    associationIds: [id],
  });
});
