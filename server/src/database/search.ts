import { and, sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";

/**
 * Matches rows whose `searchText` column holds every word of `query`, ignoring case and accents.
 * Returns undefined for an empty query, which Drizzle's `and` and `where` skip.
 */
export function matchSearchQuery(
  searchText: SQLWrapper,
  query: string | undefined,
): SQL | undefined {
  const words = query?.split(/\s+/).filter(Boolean) ?? [];
  return and(...words.map((word) => sql`${searchText} like to_search_pattern(${word})`));
}
