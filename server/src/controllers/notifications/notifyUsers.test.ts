import { authRoutes } from "@foyer/contract/auth";
import { notificationRoutes } from "@foyer/contract/notifications";
import { postRoutes } from "@foyer/contract/posts";
import { sql } from "drizzle-orm";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { MAX_TOKENS_PER_SEND } from "../../adapters/pushSender.ts";
import { pushTokens } from "../../models/pushTokens.ts";
import { notifyUsers } from "./notifyUsers.ts";
import type { Notification } from "./notifyUsers.ts";
import { sendPushBatch } from "./pushes.ts";

const server = setUpTestServer();
const CONTENT = { en: { title: "Ready", body: "Come by" }, fr: { title: "Prête", body: "Passez" } };

beforeEach(async () => {
  await server.database.delete(pushTokens);
});

async function createUserWithDevice(token: string, values = {}) {
  const user = await server.createUser("student", values);
  await user.callRoute(notificationRoutes.registerPushToken, { body: { token } });
  return user;
}

async function collectPushes(notification: Partial<Notification> = {}) {
  await notifyUsers(server.database, {
    topic: "orders",
    recipients: "all",
    content: CONTENT,
    ...notification,
  });
  await server.waitForQueuedJobs();
  return server.pushSender.messages.splice(0);
}

test("sends to the recipients only, each in their language", async () => {
  const englishUser = await createUserWithDevice("english");
  const frenchUser = await createUserWithDevice("french", { language: "fr" });
  await createUserWithDevice("other");
  const pushes = await collectPushes({
    recipients: [englishUser.id, frenchUser.id, frenchUser.id],
  });
  expect(pushes).toHaveLength(2);
  expect(pushes).toContainEqual({ tokens: ["english"], topic: "orders", ...CONTENT.en });
  expect(pushes).toContainEqual({ tokens: ["french"], topic: "orders", ...CONTENT.fr });
});

test("a muted topic sends no push, and an essential notice is still mailed", async () => {
  const user = await createUserWithDevice("device");
  const setTopic = (topic, isEnabled) =>
    user.callRoute(notificationRoutes.setTopic, { body: { topic, isEnabled } });
  await Promise.all([
    setTopic("orders", false),
    setTopic("orders", false),
    setTopic("media", false),
  ]);
  expect((await user.callRoute(notificationRoutes.getSettings)).mutedTopics.sort()).toEqual([
    "media",
    "orders",
  ]);

  expect(await collectPushes({ recipients: [user.id], isEssential: true })).toEqual([]);
  expect(server.mailer.messages.filter(({ to }) => to === user.email)).toMatchObject([
    { subject: "Ready" },
  ]);
  expect(await collectPushes({ topic: "events" })).toHaveLength(1);
  await setTopic("orders", true);
  expect(await collectPushes()).toHaveLength(1);
});

test("a token moves to the last user who registered it and is deleted at sign-out", async () => {
  const firstUser = await createUserWithDevice("shared");
  const secondUser = await createUserWithDevice("shared");
  expect(await collectPushes({ recipients: [firstUser.id] })).toEqual([]);
  await firstUser.callRoute(authRoutes.signOut);
  expect(await collectPushes({ recipients: [secondUser.id] })).toMatchObject([
    { tokens: ["shared"] },
  ]);
  await secondUser.callRoute(authRoutes.signOut);
  expect(await collectPushes()).toEqual([]);
});

test("a new token replaces the session's previous one, and a malformed one is refused", async () => {
  const user = await createUserWithDevice("previous");
  await user.callRoute(notificationRoutes.registerPushToken, { body: { token: "current" } });
  for (const token of ["", "a\0b", "x".repeat(1001)]) {
    await expectApiError(
      user.sendRequest(notificationRoutes.registerPushToken, { body: { token } }),
      "validation_failed",
    );
  }
  expect(await collectPushes()).toMatchObject([{ tokens: ["current"] }]);
});

test("truncates long content below the 4 KB payload limit", async () => {
  await createUserWithDevice("device");
  const longContent = { title: "🎉".repeat(200), body: "🎉".repeat(2500) };
  const [{ title, body }] = await collectPushes({ content: { en: longContent, fr: longContent } });
  expect(body).toMatch(/^(🎉)+…$/u);
  expect(Buffer.byteLength(title + body)).toBeLessThan(3000);
});

test("a failing sender does not fail the request, and the push is retried", async () => {
  await createUserWithDevice("device");
  const staff = await server.signInAs("staff");
  server.pushSender.isFailing = true;
  await staff.callRoute(postRoutes.create, { body: { kind: "announcement", text: "Doors open" } });
  await server.waitForQueuedJobs();
  server.pushSender.isFailing = false;
  await server.advanceClock(60);
  await expect
    .poll(() => server.pushSender.messages, { timeout: 20_000 })
    .toMatchObject([{ tokens: ["device"], topic: "announcements" }]);
  server.pushSender.messages.length = 0;
});

test("the job fails with a timeout when the sender never settles", async () => {
  const user = await createUserWithDevice("device");
  onTestFinished(() => void vi.useRealTimers());
  function sendWithoutSettling() {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    queueMicrotask(() => vi.advanceTimersByTime(15_000));
    return new Promise<void>(() => {});
  }
  const batch = { topic: "orders", language: "en", userIds: [user.id], ...CONTENT.en } as const;
  await expect(
    sendPushBatch({ ...server.context, pushSender: { send: sendWithoutSettling } }, batch),
  ).rejects.toThrow("PushSender.send timed out");
});

test("a broadcast reaches every device once, in bounded batches", async () => {
  await server.database.execute(sql`
    with new_users as (
      insert into users (language, created_at)
      select case when number % 4 = 0 then 'fr' else 'en' end, now() from generate_series(1, 1200) number
      returning id
    ), new_sessions as (
      insert into sessions (token_hash, user_id, last_used_at)
      select gen_random_uuid(), id, now() from new_users, generate_series(1, 2) returning id
    )
    insert into push_tokens (token, session_id) select id, id from new_sessions`);
  const batches = (await collectPushes()).map((push) => push.tokens);
  expect(batches.flat()).toHaveLength(2400);
  expect(new Set(batches.flat()).size).toBe(2400);
  expect(Math.max(...batches.map((tokens) => tokens.length))).toBe(MAX_TOKENS_PER_SEND);
});
