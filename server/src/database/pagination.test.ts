import { and, eq } from "drizzle-orm";
import { beforeAll, describe, expect, test } from "vitest";
import { setUpTestServer } from "../../../test/support/apiTest.ts";
import { users } from "../models/users.ts";
import { fetchPage, preparePagedQuery } from "./pagination.ts";
import { matchSearchQuery } from "./search.ts";

const server = setUpTestServer();
const KEYSET = {
  direction: "desc",
  columns: { createdAt: users.createdAt, id: users.id },
} as const;
const NAMES = ["Chloé Lefèvre", "Jonas Møller", "100% Léa", "Noé O’Brien", "ÉLODIE Cœur"];

function selectUsers(database, { afterCursor, orderBy, limit }, programme = "Paged") {
  return database
    .select()
    .from(users)
    .where(and(eq(users.programme, programme), afterCursor))
    .orderBy(...orderBy)
    .limit(limit);
}

const selectPreparedPage = preparePagedQuery("test_users", KEYSET, selectUsers);

beforeAll(async () => {
  const createdAt = new Date();
  for (const displayName of NAMES)
    await server.createUser("student", { displayName, programme: "Paged", createdAt });
});

describe.each([
  [
    "fetchPage",
    (page) => fetchPage(KEYSET, page, (clauses) => selectUsers(server.database, clauses)),
  ],
  ["preparePagedQuery", (page) => selectPreparedPage(server.database, page)],
])("%s", (_name, getPage) => {
  test("returns each row once when sort values are equal", async () => {
    const names = [];
    let cursor;
    do {
      const page = await getPage({ limit: 2, cursor });
      names.push(...page.items.map((user) => user.displayName));
      cursor = page.nextCursor;
    } while (cursor);
    expect(names.toSorted()).toEqual(NAMES.toSorted());
  });

  test.each(["%", "null", "[]", '["2027-13-45T00:00:00Z","x"]'])(
    "refuses the cursor %s",
    async (text) => {
      const cursor = Buffer.from(text).toString("base64url");
      await expect(getPage({ limit: 2, cursor })).rejects.toMatchObject({ code: "invalid_cursor" });
    },
  );
});

test.each([1, 20, 21, 100])("preparePagedQuery fills a page of limit=%i", async (limit) => {
  const programme = `Limit ${limit}`;
  await server.database
    .insert(users)
    .values(Array(limit + 1).fill({ programme, createdAt: new Date() }));
  const selectPage = preparePagedQuery(`test_limit_${limit}`, KEYSET, (database, clauses) =>
    selectUsers(database, clauses, programme),
  );
  const { items, nextCursor: cursor } = await selectPage(server.database, { limit });
  expect(items).toHaveLength(limit);
  expect(await selectPage(server.database, { limit, cursor })).toMatchObject({
    items: [{ programme }],
    nextCursor: null,
  });
});

test.each([
  ["lefevre CHLOE", "Chloé Lefèvre"],
  ["moller", "Jonas Møller"],
  ["%", "100% Léa"],
  ["o'brien", "Noé O’Brien"],
  ["élodie coeur", "ÉLODIE Cœur"],
])("matchSearchQuery with %s finds only %s", async (query, expectedName) => {
  const rows = await server.database
    .select()
    .from(users)
    .where(matchSearchQuery(users.searchText, query));
  expect(rows.map((user) => user.displayName)).toEqual([expectedName]);
});
