import { authRoutes } from "@foyer/contract/auth";
import { expectAccessible } from "./support/accessibility.ts";
import { expect, test } from "./support/fixtures.ts";
import { readLocalStorage, requestCode, submitEmail } from "./support/signIn.ts";

test("acceptance check 1: refuses an address outside the allow-list", async ({
  server,
  openApp,
}) => {
  const { page } = await openApp();
  await submitEmail(page, "someone@elsewhere.example");
  await expect(page.getByText("Reserved for the school's students")).toBeVisible();
  expect(server.mailer.messages).toEqual([]);
  await expectAccessible(page);
});

test("first sign-in leads through Profile setup to the Feed", async ({ server, openApp }) => {
  const { page } = await openApp();
  const code = await requestCode(page, server, " Ada.Martin+foyer@School.example ");
  await expect(page.getByText("ada.martin@school.example")).toBeVisible();
  await expect(page.getByText(/^Send a new code in 0:\d\d$/)).toBeVisible();

  await page.getByLabel("Sign-in code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("This code is not correct")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Sign-in code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("Fill in this field")).toHaveCount(3);
  await page.getByLabel("Full name").fill("Ada Martin");
  await page.getByLabel("Programme").fill("Physics");
  await page.getByLabel("Year of study").fill("2");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText("Physics · year 2")).toBeVisible();
  await expect(page.getByRole("button", { name: "Console" })).toBeHidden();
  await expectAccessible(page);
});

test("sends a new code once the resend delay has elapsed", async ({ server, openApp }) => {
  const { page } = await openApp({ prepare: (page) => page.clock.install() });
  await requestCode(page, server, "student@school.example");
  await page.clock.fastForward(46_000);
  await page.getByRole("button", { name: "Send a new code" }).click();
  await expect(page.getByText(/^Send a new code in/)).toBeVisible();
  expect(server.mailer.messages).toHaveLength(2);
});

test("keeps the session on a network failure and ends it on a 401", async ({ server, openApp }) => {
  const student = await server.signInAs("student");
  const { page, setOffline } = await openApp({ user: student, path: "/more" });
  await expect(page.getByText("Sample Student")).toBeVisible();

  await setOffline(true);
  await page.reload();
  await expect(page.getByText("Sample Student")).toBeVisible();

  await student.callRoute(authRoutes.signOut);
  await setOffline(false);
  await expect(page.getByRole("heading", { name: "Welcome to Foyer" })).toBeVisible();
  expect(await readLocalStorage(page)).not.toMatch(/user\/|sessionToken/);
});

test("a deep link has a way back and opens only for its role", async ({ openApp }) => {
  const staff = await openApp({ user: "staff", path: "/console" });
  await expect(staff.page.getByRole("heading", { name: "Console" })).toBeVisible();
  await expect(staff.page.getByText("Administration")).toBeHidden();
  await staff.page.getByRole("button", { name: "Back" }).click();
  await expect(staff.page).toHaveURL("/feed");

  const student = await openApp({ user: "student", path: "/console" });
  await expect(student.page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
});

test("the dev panel switches between test logins", async ({ openApp }) => {
  const { page } = await openApp({ hasPanel: true, viewport: { width: 1200, height: 900 } });
  for (const role of ["Member", "Admin"]) {
    await page.getByRole("complementary").getByRole("button", { name: role }).click();
    await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
    await page.getByRole("tab", { name: "More" }).click();
    await expect(page.getByText(`Sample ${role}`)).toBeVisible();
  }
});
