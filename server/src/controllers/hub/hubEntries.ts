import { emailSchema } from "@foyer/contract/core/fields";
import type { Page } from "@foyer/contract/core/pagination";
import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type {
  hubEntryChangesSchema,
  hubEntryInputSchema,
  hubEntryQuerySchema,
  hubEntrySchema,
} from "@foyer/contract/hubEntries";
import { and, eq } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import type { Keyset } from "../../database/pagination.ts";
import { updateRow } from "../../database/updateRow.ts";
import { hubEntries } from "../../models/hubEntries.ts";
import type { HubEntryRow } from "../../models/hubEntries.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { listPartnerCoupons } from "../coupons/listedCoupons.ts";
import { assertFileKind } from "../files/references.ts";
import { signImageUrl } from "../files/urls.ts";
import { excludeHiddenRows } from "./visibility.ts";

type HubEntryResponse = z.input<typeof hubEntrySchema>;
type HubEntryQuery = z.output<typeof hubEntryQuerySchema>;

const NEWEST_FIRST_KEYSET: Keyset<"createdAt" | "id"> = {
  direction: "desc",
  columns: { createdAt: hubEntries.createdAt, id: hubEntries.id },
};
const TITLE_KEYSET: Keyset<"sortTitle" | "id"> = {
  direction: "asc",
  columns: { sortTitle: hubEntries.sortTitle, id: hubEntries.id },
};

async function buildHubEntryResponses(
  context: AppContext,
  user: AuthenticatedUser,
  rows: HubEntryRow[],
): Promise<HubEntryResponse[]> {
  const partnerIds = rows.filter((row) => row.section === "partner").map((row) => row.id);
  const coupons = await listPartnerCoupons(context, user, partnerIds);
  return rows.map((row) => ({
    ...row,
    contact: row.section === "housing" && !hasRole(user, "staff") ? null : row.contact,
    hasContactForm: row.section === "housing" && row.contact !== null,
    coverUrl: row.coverFileId && signImageUrl(context, row.coverFileId, "full"),
    thumbnailUrl: row.coverFileId && signImageUrl(context, row.coverFileId, "thumbnail"),
    coupons: coupons.filter((coupon) => coupon.partnerId === row.id),
  }));
}

function assertValidHubEntry({ section, lat, lng, contact }: Partial<HubEntryRow>): void {
  const hasLatitude = typeof lat === "number";
  if (hasLatitude !== (typeof lng === "number")) {
    throw new ApiError("coordinates_incomplete", { field: hasLatitude ? "lng" : "lat" });
  }
  if (section === "housing" && contact && !emailSchema.safeParse(contact).success) {
    throw new ApiError("invalid_email", { field: "contact" });
  }
}

function fetchHubEntryPage<Key extends keyof HubEntryRow>(
  context: AppContext,
  user: AuthenticatedUser,
  { section, featured, ...pageQuery }: HubEntryQuery,
  keyset: Keyset<Key>,
): Promise<Page<HubEntryRow>> {
  return fetchPage<Key, HubEntryRow>(keyset, pageQuery, ({ afterCursor, orderBy, limit }) =>
    context.database
      .select()
      .from(hubEntries)
      .where(
        and(
          section && eq(hubEntries.section, section),
          featured === undefined ? undefined : eq(hubEntries.featured, featured),
          excludeHiddenRows(user, hubEntries),
          afterCursor,
        ),
      )
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function listHubEntries(
  context: AppContext,
  user: AuthenticatedUser,
  query: HubEntryQuery,
): Promise<Page<HubEntryResponse>> {
  const isSortedByTitle = query.section !== undefined && query.section !== "housing";
  const page = isSortedByTitle
    ? await fetchHubEntryPage(context, user, query, TITLE_KEYSET)
    : await fetchHubEntryPage(context, user, query, NEWEST_FIRST_KEYSET);
  return { ...page, items: await buildHubEntryResponses(context, user, page.items) };
}

export async function getHubEntry(
  context: AppContext,
  user: AuthenticatedUser,
  entryId: string,
): Promise<HubEntryResponse> {
  const rows = await context.database
    .select()
    .from(hubEntries)
    .where(and(eq(hubEntries.id, entryId), excludeHiddenRows(user, hubEntries)));
  return requireRow(await buildHubEntryResponses(context, user, rows));
}

export async function createHubEntry(
  context: AppContext,
  user: AuthenticatedUser,
  input: z.output<typeof hubEntryInputSchema>,
): Promise<HubEntryResponse> {
  assertValidHubEntry(input);
  await assertFileKind(context.database, "image", "coverFileId", [input.coverFileId]);
  const rows = await context.database
    .insert(hubEntries)
    .values({ ...input, createdAt: context.clock.now() })
    .returning();
  return requireRow(await buildHubEntryResponses(context, user, rows));
}

export async function updateHubEntry(
  context: AppContext,
  user: AuthenticatedUser,
  entryId: string,
  changes: z.output<typeof hubEntryChangesSchema>,
): Promise<HubEntryResponse> {
  await assertFileKind(context.database, "image", "coverFileId", [changes.coverFileId]);
  await runTransaction(context.database, async (transaction) => {
    const row = await updateRow(transaction, hubEntries, eq(hubEntries.id, entryId), changes);
    assertValidHubEntry(row);
  });
  return getHubEntry(context, user, entryId);
}

export async function deleteHubEntry({ database }: AppContext, entryId: string): Promise<void> {
  requireRow(
    await database
      .delete(hubEntries)
      .where(eq(hubEntries.id, entryId))
      .returning({ id: hubEntries.id }),
  );
}
