import { postRoutes } from "@foyer/contract/posts";
import { addHours } from "date-fns/addHours";
import { expect, test } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { deleteUserVotes } from "./votes.ts";

const server = setUpTestServer();

async function createPoll() {
  const staff = await server.signInAs("staff");
  return staff.callRoute(postRoutes.create, {
    body: {
      kind: "poll",
      text: "Theme?",
      pollOptions: [{ label: "Disco" }, { label: "Space" }],
      pollClosesAt: addHours(server.clock.now(), 1).toISOString(),
    },
  });
}

function sendVote(client, poll, optionId) {
  return client.sendRequest(postRoutes.vote, { params: poll, body: { optionId } });
}

async function getVoteCounts(client, poll) {
  const { pollOptions } = await client.callRoute(postRoutes.get, { params: poll });
  return pollOptions.map((option) => option.votes);
}

test("sends counts only after the caller's vote or the close", async () => {
  const poll = await createPoll();
  const [voter, reader] = [await server.createUser(), await server.createUser("admin")];
  await sendVote(voter, poll, poll.pollOptions[1].id);
  expect(await getVoteCounts(voter, poll)).toEqual([0, 1]);
  expect(await getVoteCounts(reader, poll)).toEqual([null, null]);
  const feed = await reader.callRoute(postRoutes.list);
  expect(feed.items[0].pollOptions.map((option) => option.votes)).toEqual([null, null]);

  server.clock.advanceSeconds(3601);
  expect(await getVoteCounts(reader, poll)).toEqual([0, 1]);
  await expectApiError(sendVote(reader, poll, poll.pollOptions[0].id), "poll_closed");
});

test("counts one vote per user under concurrent requests", async () => {
  const poll = await createPoll();
  const voters = await Promise.all(Array.from({ length: 8 }, () => server.createUser()));
  const responses = await Promise.all(
    voters.flatMap((voter) =>
      [0, 1, 0, 1].map((index) => sendVote(voter, poll, poll.pollOptions[index].id)),
    ),
  );
  expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(8);
  expect(responses.filter((response) => response.json().code === "already_voted")).toHaveLength(24);
  const [firstCount, secondCount] = await getVoteCounts(voters[0], poll);
  expect(firstCount + secondCount).toBe(8);
});

test("refuses an option of another poll", async () => {
  const [poll, otherPoll] = [await createPoll(), await createPoll()];
  await expectApiError(
    sendVote(await server.createUser(), poll, otherPoll.pollOptions[0].id),
    "invalid_value",
  );
});

test("deleteUserVotes lowers the counts", async () => {
  const poll = await createPoll();
  const voters = [await server.createUser(), await server.createUser()];
  for (const voter of voters) await sendVote(voter, poll, poll.pollOptions[0].id);
  await deleteUserVotes(server.database, voters[0].id);
  expect(await getVoteCounts(voters[1], poll)).toEqual([1, 0]);
});
