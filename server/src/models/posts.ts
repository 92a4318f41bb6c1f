import type { PostKind } from "@foyer/contract/posts";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { associations } from "./associations.ts";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { files } from "./files.ts";
import { users } from "./users.ts";

export const posts = pgTable(
  "posts",
  {
    id: createIdColumn(),
    /** Order of publication, which unlike `createdAt` has no ties. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    authorId: uuid().references(() => users.id),
    associationId: uuid().references(() => associations.id, { onDelete: "set null" }),
    kind: text().$type<PostKind>().notNull(),
    text: text().notNull(),
    pinned: boolean().notNull().default(false),
    pollClosesAt: createInstantColumn(),
    isHidden: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index("posts_feed_index")
      .on(table.pinned, table.sequenceNumber)
      .where(sql`not is_hidden`),
    index("posts_author_index").on(table.authorId),
    index("posts_association_index").on(table.associationId),
  ],
);

export const postImages = pgTable(
  "post_images",
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.position] }),
    index("post_images_file_index").on(table.fileId),
  ],
);

export const pollOptions = pgTable(
  "poll_options",
  {
    id: createIdColumn(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    label: text().notNull(),
    /** The option's rows in `votes`, changed in the same transaction as they are. */
    voteCount: integer().notNull().default(0),
  },
  (table) => [index("poll_options_post_index").on(table.postId, table.position)],
);

export const votes = pgTable(
  "votes",
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    optionId: uuid()
      .notNull()
      .references(() => pollOptions.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.userId] }),
    index("votes_user_index").on(table.userId),
    index("votes_option_index").on(table.optionId),
  ],
);
