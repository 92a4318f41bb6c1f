import { authRoutes } from "@foyer/contract/auth";
import { profileRoutes } from "@foyer/contract/profile";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { ApiClient } from "../../../../dev/server/apiClient.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { users } from "../../models/users.ts";

const server = setUpTestServer({ environment: { ADMIN_EMAILS: "President@school.example" } });
const SECONDS_PER_DAY = 86_400;

async function requestCode(typedEmail) {
  const { email } = await server.anonymous.callRoute(authRoutes.requestCode, {
    body: { email: typedEmail },
  });
  return server.mailer.signInCodesByEmail.get(email);
}

function verifyCode(email, code) {
  return server.anonymous.sendRequest(authRoutes.verifyCode, { body: { email, code } });
}

async function signIn(email) {
  return (await verifyCode(email, await requestCode(email))).json();
}

test.each([
  "a@other.example",
  "a@sub.school.example",
  "a@notschool.example",
  "a@school.example.org",
])("refuses %s, whose domain is not allow-listed", async (email) => {
  const body = await expectApiError(
    server.anonymous.sendRequest(authRoutes.requestCode, { body: { email } }),
    "email_domain_not_allowed",
  );
  expect(body.message).toBe("Reserved for the school's students");
});

test("maps case, surrounding spaces and a +tag to one account", async () => {
  const first = await signIn("ada@school.example");
  const second = await signIn("  Ada+gala@School.Example ");
  expect(second.user).toMatchObject({
    id: first.user.id,
    email: "ada@school.example",
    roles: ["student"],
  });
});

test("accepts a code once, also under concurrent requests", async () => {
  const code = await requestCode("once@school.example");
  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => verifyCode("once@school.example", code)),
  );
  expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(1);
});

test.each([
  [4, 200],
  [5, 400],
])(
  "after %i wrong attempts the right code gets status %i",
  async (attemptCount, expectedStatus) => {
    const email = `attempts${attemptCount}@school.example`;
    const code = await requestCode(email);
    for (let index = 0; index < attemptCount; index++) {
      await expectApiError(verifyCode(email, "000000"), "code_incorrect");
    }
    expect((await verifyCode(email, code)).statusCode).toBe(expectedStatus);
  },
);

test("refuses a code after 10 minutes", async () => {
  const code = await requestCode("late@school.example");
  server.clock.advanceSeconds(601);
  await expectApiError(verifyCode("late@school.example", code), "code_expired");
});

test("limits code requests per address until the window ends", async () => {
  const body = { email: "limited@school.example" };
  for (let index = 0; index < 5; index++) await requestCode(body.email);
  await expectApiError(
    server.anonymous.sendRequest(authRoutes.requestCode, { body }),
    "rate_limited",
  );
  expect(await requestCode("neighbour@school.example")).toMatch(/^\d{6}$/);
  server.clock.advanceSeconds(601);
  expect(await requestCode(body.email)).toMatch(/^\d{6}$/);
});

test("limits failed attempts per address across codes", async () => {
  const email = "guessed@school.example";
  for (let index = 0; index < 15; index++) {
    if (index % 5 === 0) await requestCode(email);
    await verifyCode(email, "000000");
  }
  await expectApiError(verifyCode(email, await requestCode(email)), "rate_limited");
});

test("returns mail_unavailable while the mailer fails, and recovers", async () => {
  const body = { email: "outage@school.example" };
  server.mailer.isFailing = true;
  for (let index = 0; index < 6; index++) {
    await expectApiError(
      server.anonymous.sendRequest(authRoutes.requestCode, { body }),
      "mail_unavailable",
    );
  }
  server.mailer.isFailing = false;
  expect((await signIn(body.email)).token).toHaveLength(32);
});

test("grants admin to an address in ADMIN_EMAILS at first, and again only if no admin exists", async () => {
  const email = "president@school.example";
  expect((await signIn(email)).user.roles).toEqual(["student", "admin"]);
  await server.database
    .update(users)
    .set({ assignedRoles: ["staff"] })
    .where(eq(users.email, email));
  expect((await signIn(email)).user.roles).toEqual(["student", "staff"]);
  await server.database.update(users).set({ assignedRoles: [] });
  expect((await signIn(email)).user.roles).toEqual(["student", "admin"]);
});

test("stores neither the code nor the session token", async () => {
  const { token } = await signIn("hashed@school.example");
  const code = await requestCode("hashed@school.example");
  const { rows } = await server.database.execute(
    "select codes::text from sign_in_codes codes union all select token_hash from sessions",
  );
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b|${token}|hashed@`));
});

test("expires a session 180 days after its last use", async () => {
  const client = await server.createUser();
  for (let index = 0; index < 2; index++) {
    server.clock.advanceSeconds(179 * SECONDS_PER_DAY);
    expect((await client.callRoute(profileRoutes.get)).id).toBe(client.id);
  }
  server.clock.advanceSeconds(181 * SECONDS_PER_DAY);
  await expectApiError(client.sendRequest(profileRoutes.get), "unauthenticated");
});

test("sign-out ends only the caller's session", async () => {
  const phone = new ApiClient(server.app, (await signIn("two@school.example")).token);
  const tablet = new ApiClient(server.app, (await signIn("two@school.example")).token);
  await phone.callRoute(authRoutes.signOut);
  await expectApiError(phone.sendRequest(profileRoutes.get), "unauthenticated");
  expect((await tablet.callRoute(profileRoutes.get)).email).toBe("two@school.example");
});
