import type { RouteRequest } from "@foyer/contract/core/route";
import { postRoutes } from "@foyer/contract/posts";
import type { Post } from "@foyer/contract/posts";
import { reportRoutes } from "@foyer/contract/reports";
import { posts } from "@foyer/server/models/posts";
import { subHours } from "date-fns/subHours";
import { eq } from "drizzle-orm";
import type { UserClient } from "../apiClient.ts";
import { drawLandscapeImage } from "./media/illustrations.ts";
import { getRelativeInstant } from "./sampleContext.ts";
import type { SampleContext } from "./sampleContext.ts";

async function castSampleVotes(voters: UserClient[], poll: Post): Promise<void> {
  const options = poll.pollOptions ?? [];
  for (const [index, voter] of voters.entries()) {
    const option = options[Math.floor((index / voters.length) ** 1.6 * options.length)];
    if (option)
      await voter.callRoute(postRoutes.vote, { params: poll, body: { optionId: option.id } });
  }
}

export async function loadSampleFeed({
  context,
  staff,
  editor,
  students,
}: SampleContext): Promise<void> {
  async function publishPost(
    author: UserClient,
    ageHours: number,
    body: RouteRequest<typeof postRoutes.create>["body"],
  ): Promise<Post> {
    const post = await author.callRoute(postRoutes.create, { body });
    await context.database
      .update(posts)
      .set({ createdAt: subHours(context.clock.now(), ageHours) })
      .where(eq(posts.id, post.id));
    return post;
  }

  const closedPoll = await publishPost(staff, 200, {
    kind: "poll",
    text: "How late should the common room stay open during exams?",
    pollOptions: [{ label: "Midnight" }, { label: "22:00" }, { label: "No change" }],
  });
  await castSampleVotes(students, closedPoll);
  await context.database
    .update(posts)
    .set({ pollClosesAt: subHours(context.clock.now(), 80) })
    .where(eq(posts.id, closedPoll.id));

  const reportedPost = await publishPost(editor, 75, {
    kind: "post",
    text: "Selling my old 50 mm lens, barely used. Best offer by Friday takes it.",
  });
  for (const [index, reason] of [
    "Spam or advertising",
    "A private sale, not club news",
  ].entries()) {
    await students[index]?.callRoute(reportRoutes.create, {
      body: { targetType: "post", targetId: reportedPost.id, reason },
    });
  }

  await publishPost(staff, 50, {
    kind: "announcement",
    text: "We need 20 volunteers for the gala's cloakroom and bar. A two-hour shift earns you a drinks voucher. Sign up at https://union.school.example/volunteers",
  });
  await publishPost(staff, 28, {
    kind: "announcement",
    pinned: true,
    text: "Gala tickets are on sale in Events. Your ticket stays on your phone and opens with no signal, so there is nothing to print.",
  });
  const imageFileIds = await Promise.all(
    [250, 200, 330].map(async (hue) => editor.uploadFile(await drawLandscapeImage(hue))),
  );
  await publishPost(editor, 7, {
    kind: "post",
    text: "Eleven of us got up at five for the sunrise walk, and it was worth it. Prints go up in the library next week.",
    imageFileIds,
  });
  const openPoll = await publishPost(staff, 2, {
    kind: "poll",
    text: "Pick the theme of the next party",
    pollOptions: [
      { label: "Neon jungle" },
      { label: "Roaring twenties" },
      { label: "Outer space" },
      { label: "Back to 2005" },
    ],
    pollClosesAt: getRelativeInstant(context, 5, "18:00"),
  });
  await castSampleVotes(students.slice(3), openPoll);
}
