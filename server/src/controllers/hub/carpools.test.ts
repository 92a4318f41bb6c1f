import { carpoolRoutes } from "@foyer/contract/carpools";
import { reportRoutes } from "@foyer/contract/reports";
import { addHours } from "date-fns/addHours";
import { beforeEach, expect, test } from "vitest";
import type { UserClient } from "../../../../dev/server/apiClient.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { createCarpool } from "../../../../test/support/hubFixtures.ts";
import { runTransaction } from "../../database/connection.ts";
import { carpools } from "../../models/carpools.ts";
import { removeUserFromCarpools } from "./carpoolRemoval.ts";

const server = setUpTestServer();
let author: UserClient;
let rider: UserClient;
let otherUser: UserClient;

beforeEach(async () => {
  await server.database.delete(carpools);
  author = await server.createUser();
  rider = await server.createUser();
  otherUser = await server.createUser();
});

async function listMailSubjects(user: UserClient) {
  await server.waitForQueuedJobs();
  return server.mailer.messages.filter(({ to }) => to === user.email).map(({ subject }) => subject);
}

async function listCarpools(user: UserClient, query = {}) {
  return (await user.callRoute(carpoolRoutes.list, { query })).items;
}

test("never exceeds seats under concurrent joins", async () => {
  const params = await createCarpool(author, { seats: 3 });
  const users = await Promise.all(Array.from({ length: 20 }, () => server.createUser()));
  const responses = await Promise.all(
    users.map((user) => user.sendRequest(carpoolRoutes.join, { params })),
  );
  expect(responses.filter((response) => response.json().code === "carpool_full")).toHaveLength(17);
  const carpool = await author.callRoute(carpoolRoutes.get, { params });
  expect(carpool.riderIds).toHaveLength(3);
  expect(carpool.status).toBe("full");
});

test("takes one seat for a repeated join and none for the author", async () => {
  const params = await createCarpool(author);
  await rider.callRoute(carpoolRoutes.join, { params });
  expect(await rider.callRoute(carpoolRoutes.join, { params })).toMatchObject({
    riderIds: [rider.id],
    status: "open",
  });
  await expectApiError(author.sendRequest(carpoolRoutes.join, { params }), "carpool_own_ride");
});

test("reopens a full ride when a rider leaves", async () => {
  const params = await createCarpool(author, { seats: 1 });
  expect((await rider.callRoute(carpoolRoutes.join, { params })).status).toBe("full");
  expect(await rider.callRoute(carpoolRoutes.leave, { params })).toMatchObject({
    status: "open",
    riderIds: [],
    participants: [],
  });
});

test("returns e-mail addresses to participants only", async () => {
  const params = await createCarpool(author);
  const { participants } = await rider.callRoute(carpoolRoutes.join, { params });
  expect(participants.map(({ email }) => email)).toEqual([author.email, rider.email]);
  expect(await listCarpools(author)).toMatchObject([{ participants }]);
  for (const user of [otherUser, await server.signInAs("admin")]) {
    expect((await user.sendRequest(carpoolRoutes.get, { params })).body).not.toContain("@");
    expect(await listCarpools(user)).toMatchObject([{ participants: [] }]);
  }
});

test("notifies riders once of a cancellation and lists the ride to participants only", async () => {
  const params = await createCarpool(author);
  await rider.callRoute(carpoolRoutes.join, { params });
  await expectApiError(rider.sendRequest(carpoolRoutes.cancel, { params }), "not_found");
  await author.callRoute(carpoolRoutes.cancel, { params });
  await author.callRoute(carpoolRoutes.cancel, { params });

  expect(await listMailSubjects(rider)).toEqual(["Ride cancelled"]);
  expect(server.mailer.messages.at(-1)?.text).toMatch(/Campus → Grenoble.*17:30/);
  expect(await listCarpools(rider)).toEqual([]);
  expect(await listCarpools(rider, { isOwn: true })).toMatchObject([{ status: "cancelled" }]);
  expect(await listCarpools(otherUser, { isOwn: true })).toEqual([]);
  await expectApiError(otherUser.sendRequest(carpoolRoutes.join, { params }), "carpool_cancelled");
});

test("drops a departed ride from the list and rejects a past departAt", async () => {
  const departAt = addHours(server.clock.now(), 1).toISOString();
  const params = await createCarpool(author, { departAt });
  await server.advanceClock(3601);
  expect(await listCarpools(author)).toEqual([]);
  await expectApiError(rider.sendRequest(carpoolRoutes.join, { params }), "carpool_departed");
  await expectApiError(
    author.sendRequest(carpoolRoutes.create, { body: params }),
    "departure_in_past",
  );
});

test("accepts one answer to a request and notifies its author of each change", async () => {
  await createCarpool(author);
  const params = await createCarpool(author, { kind: "request", seats: 3 });
  await rider.callRoute(carpoolRoutes.join, { params });
  expect(await listCarpools(otherUser, { kind: "request" })).toMatchObject([{ status: "full" }]);
  await expectApiError(
    otherUser.sendRequest(carpoolRoutes.join, { params }),
    "carpool_already_answered",
  );
  expect(await listMailSubjects(author)).toEqual(["Someone can drive you"]);

  expect((await rider.callRoute(carpoolRoutes.leave, { params })).status).toBe("open");
  expect(await listMailSubjects(author)).toContain("Your driver can no longer take you");
});

test("keeps seats at or above the rider count on PATCH and notifies riders of a new route", async () => {
  const params = await createCarpool(author);
  await rider.callRoute(carpoolRoutes.join, { params });
  await otherUser.callRoute(carpoolRoutes.join, { params });
  await expectApiError(rider.sendRequest(carpoolRoutes.update, { params, body: {} }), "not_found");
  await expectApiError(
    author.sendRequest(carpoolRoutes.update, { params, body: { seats: 1 } }),
    "seats_below_rider_count",
  );
  await author.callRoute(carpoolRoutes.update, { params, body: { seats: 3 } });
  expect(
    await author.callRoute(carpoolRoutes.update, { params, body: { to: "Annecy" } }),
  ).toMatchObject({ to: "Annecy", seats: 3, status: "open" });
  expect(await listMailSubjects(rider)).toEqual(["Your ride has changed"]);
});

test("omits a hidden ride for students and keeps it for staff", async () => {
  const params = await createCarpool(author);
  await server.database.update(carpools).set({ isHidden: true });
  expect(await listCarpools(rider)).toEqual([]);
  await expectApiError(rider.sendRequest(carpoolRoutes.join, { params }), "not_found");
  expect(await listCarpools(await server.signInAs("staff"))).toMatchObject([{ isHidden: true }]);
});

test("notifies the participants of a hidden ride once and keeps it visible to them", async () => {
  const params = await createCarpool(author);
  await rider.callRoute(carpoolRoutes.join, { params });
  const staff = await server.signInAs("staff");
  const report = await otherUser.callRoute(reportRoutes.create, {
    body: { targetType: "carpool", targetId: params.id, reason: "Asks for money up front" },
  });
  await staff.callRoute(reportRoutes.review, { params: report, body: { status: "actioned" } });
  await staff.callRoute(reportRoutes.review, { params: report, body: { status: "actioned" } });

  for (const participant of [author, rider]) {
    expect(await listMailSubjects(participant)).toEqual(["Your ride was hidden by moderation"]);
    expect(await listCarpools(participant, { isOwn: true })).toMatchObject([{ isHidden: true }]);
  }
  expect(await rider.callRoute(carpoolRoutes.leave, { params })).toMatchObject({
    riderIds: [],
    participants: [],
  });
  expect(await listCarpools(rider)).toEqual([]);
});

test("removeUserFromCarpools cancels the user's rides and reopens the ones they joined", async () => {
  await rider.callRoute(carpoolRoutes.join, { params: await createCarpool(author) });
  const params = await createCarpool(otherUser, { seats: 1 });
  await author.callRoute(carpoolRoutes.join, { params });

  await runTransaction(server.database, (transaction) =>
    removeUserFromCarpools(server.context, transaction, author.id),
  );
  expect(await listCarpools(rider)).toMatchObject([
    { id: params.id, status: "open", riderIds: [] },
  ]);
  expect(await listMailSubjects(rider)).toEqual(["Ride cancelled"]);
});
