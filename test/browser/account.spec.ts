import { notificationRoutes } from "@foyer/contract/notifications";
import { postRoutes } from "@foyer/contract/posts";
import { profileRoutes } from "@foyer/contract/profile";
import { pushTokens } from "@foyer/server/models/pushTokens";
import { tickets } from "@foyer/server/models/tickets";
import { drawCoverImage } from "../../dev/server/sampleContent/images.ts";
import { buyTicket, insertEvent, readRow } from "../support/checkoutFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { chooseFile } from "./support/fileChooser.ts";
import { expect, test } from "./support/fixtures.ts";
import { readLocalStorage, signInWithCode } from "./support/signIn.ts";

test("acceptance check 12: deletion warns, signs out and voids the ticket", async ({
  server,
  openApp,
}) => {
  const user = await server.signInAs("member");
  const event = await insertEvent(server, { title: "Winter Gala" });
  const ticket = await buyTicket(server, user, event.id);
  const { page } = await openApp({ user, path: "/more" });
  await expect(page.getByRole("button", { name: /Wallet.*1 ticket/ })).toBeVisible();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Delete account" }).click();

  for (const text of [
    "This cannot be undone",
    "Winter Gala",
    "Ticket will be void",
    "Membership",
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByText("Type DELETE, in capitals, to confirm")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  expect(await readLocalStorage(page)).not.toContain(ticket.qrToken);
  expect(await readRow(server, tickets, ticket.id)).toMatchObject({ status: "void" });
  await signInWithCode(page, server, user.email);
  await expect(page.getByLabel("Full name")).toHaveValue("");
});

test("saves the profile, theme and language, and clears the user's data at sign-out", async ({
  server,
  openApp,
}) => {
  const user = await server.signInAs("student");
  const { page } = await openApp({ user, path: "/settings" });
  await page.getByRole("button", { name: "Profile" }).click();
  await page.getByLabel("Full name").fill("Léa Durand");
  const upload = page.waitForResponse(`${server.url}/media`);
  await chooseFile(
    page.getByRole("button", { name: "Add a picture" }),
    "photo.jpg",
    await drawCoverImage(20, 200, 200),
    "image/jpeg",
  );
  await upload;
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Theme" }).click();
  await page.getByRole("button", { name: "Dark" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("button", { name: "Français" }).click();
  await expect
    .poll(() => user.callRoute(profileRoutes.get))
    .toMatchObject({ displayName: "Léa Durand", photoUrl: expect.any(String), language: "fr" });
  await page.reload();
  await expect(page.getByRole("heading", { name: "Réglages" })).toHaveCSS(
    "color",
    "rgb(242, 243, 248)",
  );
  await expectAccessible(page);

  expect(await readLocalStorage(page)).toContain("Léa Durand");
  await page.getByRole("button", { name: "Se déconnecter" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Se déconnecter" }).click();
  await expect(page.getByRole("heading", { name: "Bienvenue sur Foyer" })).toBeVisible();
  expect(await readLocalStorage(page)).not.toMatch(/user\/|sessionToken/);
  await expect.poll(async () => (await user.sendRequest(profileRoutes.get)).statusCode).toBe(401);
});

test("registers the device, mutes a topic and opens a tapped push", async ({ server, openApp }) => {
  const user = await server.signInAs("student");
  const { page } = await openApp({
    user,
    path: "/settings/notifications",
    hasPanel: true,
    viewport: { width: 1200, height: 900 },
  });
  await page.getByRole("switch", { name: "Media" }).click();
  await expect
    .poll(() => user.callRoute(notificationRoutes.getSettings))
    .toEqual({ mutedTopics: ["media"] });
  expect(await server.database.$count(pushTokens)).toBe(0);
  await page.getByRole("button", { name: "Allow notifications" }).click();
  await expect.poll(() => server.database.$count(pushTokens)).toBe(1);
  await expectAccessible(page);

  const staff = await server.signInAs("staff");
  await staff.callRoute(postRoutes.create, {
    body: { kind: "announcement", text: "Doors open at nine" },
  });
  await page.getByRole("button", { name: "Open in the app" }).click();
  await expect(page.locator("#root").getByText("Doors open at nine")).toBeVisible();
});
