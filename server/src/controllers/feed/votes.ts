import { ApiError } from "@foyer/contract/errors/ApiError";
import { isPollClosed } from "@foyer/contract/posts";
import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { pollOptions, votes } from "../../models/posts.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { getPost } from "./readPosts.ts";
import type { PostResponse } from "./readPosts.ts";

async function addToVoteCount(
  transaction: Database,
  optionId: string,
  delta: number,
): Promise<void> {
  await transaction
    .update(pollOptions)
    .set({ voteCount: sql`${pollOptions.voteCount} + ${delta}` })
    .where(eq(pollOptions.id, optionId));
}

export async function castVote(
  context: AppContext,
  user: AuthenticatedUser,
  postId: string,
  optionId: string,
): Promise<PostResponse> {
  const post = await getPost(context, user, postId);
  if (!post.pollOptions?.some((option) => option.id === optionId))
    throw new ApiError("invalid_value", { field: "optionId" });
  if (isPollClosed(post.pollClosesAt, context.clock.now())) throw new ApiError("poll_closed");

  await runTransaction(context.database, async (transaction) => {
    const { rowCount } = await transaction
      .insert(votes)
      .values({ postId, userId: user.id, optionId })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ApiError("already_voted");
    await addToVoteCount(transaction, optionId, 1);
  });
  return getPost(context, user, postId);
}

/** Removes a user's votes from the polls and from their counts. */
export async function deleteUserVotes(transaction: Database, userId: string): Promise<void> {
  const deletedVotes = await transaction.delete(votes).where(eq(votes.userId, userId)).returning();
  // Options are locked in id order, so that two deletions cannot deadlock.
  for (const optionId of deletedVotes.map((vote) => vote.optionId).sort()) {
    await addToVoteCount(transaction, optionId, -1);
  }
}
