import { readFile } from "node:fs/promises";
import { cardRoutes } from "@foyer/contract/card";
import { membershipRoutes } from "@foyer/contract/memberships";
import {
  buyTicket,
  insertCoupon,
  insertEvent,
  insertPlan,
  insertProduct,
} from "../support/checkoutFixtures.ts";
import { readPass } from "../support/passFixtures.ts";
import { expectSignedPass } from "../support/passSignature.ts";
import { createReadyOrder } from "../support/shopFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { expect, test } from "./support/fixtures.ts";
import { payInSheet } from "./support/payment.ts";

async function createMember(server, validTo) {
  const user = await server.createUser("student", { displayName: "Zoé Carpentier" });
  const admin = await server.signInAs("admin");
  await admin.callRoute(membershipRoutes.grant, {
    body: { userId: user.id, validFrom: "2020-09-01", validTo },
  });
  return user;
}

test("acceptance check 11: the signed pass shows name, number and validity", async ({
  server,
  openApp,
}) => {
  const user = await createMember(server, "2099-08-31");
  const { membership } = await user.callRoute(cardRoutes.get);
  const { page } = await openApp({ user, path: "/card" });
  await expect(page.getByText(membership.number)).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Add to Wallet" }).click();
  const { pass, files } = readPass(await readFile(await (await download).path()));
  expectSignedPass(files, server.context.passCertificates!.signerCert);
  expect(pass).toMatchObject({
    expirationDate: "2099-08-31T22:00:00.000Z",
    barcodes: [{ message: membership.cardToken }],
    generic: {
      primaryFields: [{ value: "Zoé Carpentier" }],
      secondaryFields: [{ value: membership.number }],
      auxiliaryFields: [
        { value: expect.stringMatching(/^1 Sept? 2020$/) },
        { value: "31 Aug 2099" },
      ],
    },
  });
});

test("a purchased membership shows its card and member prices at once", async ({
  server,
  openApp,
}) => {
  await insertPlan(server, { benefits: ["Free cloakroom"] });
  await insertProduct(server);
  const { page } = await openApp({ user: "student", path: "/shop" });
  await expect(page.getByText("Members €1.00")).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Card" }).click();
  await expect(page.getByText("Free cloakroom")).toBeVisible();
  await page.getByRole("button", { name: "Become a member" }).click();
  await payInSheet(page, "succeed");
  await expect(page.getByRole("img", { name: "Membership QR code" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Become a member|Renew/ })).toBeHidden();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: /Card.*Valid to/ })).toBeVisible();
  await page.getByRole("tab", { name: "Shop" }).click();
  await expect(page.getByText("Regular €1.50")).toBeVisible();
});

test("an expired card shows no code and offers renewal", async ({ server, openApp }) => {
  await insertPlan(server);
  const { page } = await openApp({ user: await createMember(server, "2021-08-31"), path: "/card" });
  await expect(page.getByText("Expired", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Renew your membership" })).toBeVisible();
  await expect(page.getByTestId("qr-code")).toBeHidden();
});

test("Wallet, order and card open after an offline start without an earlier visit", async ({
  server,
  openApp,
}) => {
  const member = await server.signInAs("member");
  await insertPlan(server, { benefits: ["Free cloakroom"] });
  await insertCoupon(server, { code: "WELCOME10", isListed: true });
  await buyTicket(server, member, (await insertEvent(server)).id);
  await createReadyOrder(server, member);
  const { page, setOffline } = await openApp({ user: member, path: "/feed" });
  await expect(page.getByText("Nothing posted yet")).toBeVisible();
  await page.waitForLoadState("networkidle");

  await setOffline(true);
  await page.goto("/wallet");
  await expect(page.getByText(/Last updated \d\d:\d\d/).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /Winter Gala/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /WELCOME10/ }).click();
  await expect(page.getByRole("dialog").last()).toContainText("10% off any purchase");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: /Order 1/ }).click();
  await expect(page.getByRole("img", { name: "Pickup QR code" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Free cloakroom" }).click();
  await expect(page.getByRole("img", { name: "Membership QR code" })).toBeVisible();
  await expect(page.getByText(/Last updated \d\d:\d\d/).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Add to Wallet" })).toBeDisabled();
});

test.describe("without pass certificates", () => {
  test.use({ serverOptions: { overrides: { passCertificates: null } } });

  test("the card has no Add to Wallet button", async ({ openApp }) => {
    const { page } = await openApp({ user: "member", path: "/card" });
    await expect(page.getByTestId("qr-code")).toBeVisible();
    await expect(page.getByRole("button", { name: "Add to Wallet" })).toBeHidden();
  });
});
