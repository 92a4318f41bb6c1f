import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import { notificationRoutes } from "@foyer/contract/notifications";
import { addHours } from "date-fns/addHours";
import { secondsInHour } from "date-fns/constants";
import { beforeAll, describe, expect, it } from "vitest";
import type { UserClient } from "../../../../dev/server/apiClient.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { publishArticle } from "../../../../test/support/mediaFixtures.ts";
import { notifyScheduledPublications } from "./publication.ts";

const server = setUpTestServer();
let staff: UserClient;
let student: UserClient;

beforeAll(async () => {
  staff = await server.signInAs("staff");
  student = await server.signInAs("student");
  await student.callRoute(notificationRoutes.registerPushToken, { body: { token: "device" } });
});

function scheduleArticle(title: string, hourOffset: number) {
  return publishArticle(staff, {
    title,
    publishedAt: addHours(server.clock.now(), hourOffset).toISOString(),
  });
}

async function listPushes(title: string) {
  await server.waitForQueuedJobs();
  return server.pushSender.messages.filter((message) => message.body === title);
}

describe("scheduled publication", () => {
  it("shows an item to staff only until publishedAt", async () => {
    const params = { id: (await scheduleArticle("Embargo", 2)).id };
    const listItems = async (client: UserClient, query = {}) =>
      (await client.callRoute(mediaItemRoutes.list, { query })).items;
    await expectApiError(student.sendRequest(mediaItemRoutes.get, { params }), "not_found");
    expect(await listItems(student, { includeScheduled: true })).toEqual([]);
    expect(await listItems(student, { query: "embargo" })).toEqual([]);
    expect(await listItems(staff)).toEqual([]);
    expect(await listItems(staff, { includeScheduled: true })).toMatchObject([
      { isScheduled: true },
    ]);

    server.clock.advanceSeconds(2 * secondsInHour);
    expect(await listItems(student)).toMatchObject([{ ...params, isScheduled: false }]);
  });

  it("notifies once at publishedAt when several processes run the job", async () => {
    await scheduleArticle("Scheduled", 2);
    await server.advanceClock(secondsInHour);
    expect(await listPushes("Scheduled")).toEqual([]);

    server.clock.advanceSeconds(secondsInHour);
    await Promise.all([1, 2, 3].map(() => notifyScheduledPublications(server.context)));
    expect(await listPushes("Scheduled")).toMatchObject([{ topic: "media", title: "New article" }]);
  });

  it("notifies when a scheduled item is published early, and never again", async () => {
    const params = { id: (await scheduleArticle("Early", 5)).id };
    await staff.callRoute(mediaItemRoutes.update, { params, body: { publishedAt: null } });
    expect(await listPushes("Early")).toHaveLength(1);

    const publishedAt = addHours(server.clock.now(), 1).toISOString();
    await staff.callRoute(mediaItemRoutes.update, { params, body: { publishedAt } });
    await server.advanceClock(6 * secondsInHour);
    expect(await listPushes("Early")).toHaveLength(1);
  });

  it("notifies for an item published now, and not for a backdated one", async () => {
    await publishArticle(staff, { title: "Now" });
    await scheduleArticle("Archive", -48);
    await server.advanceClock(60);
    expect(await listPushes("Now")).toHaveLength(1);
    expect(await listPushes("Archive")).toEqual([]);
  });
});
