import type { Page } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { hasDish } from "@foyer/contract/menuDays";
import type { MenuDayInput, MenuDayQuery } from "@foyer/contract/menuDays";
import { and, eq, gte, lt } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import { isConstraintViolation, requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import { updateRow } from "../../database/updateRow.ts";
import { MENU_DAY_UNIQUE_INDEX, menuDays } from "../../models/menuDays.ts";
import type { MenuDayRow } from "../../models/menuDays.ts";
import { getToday } from "../school.ts";

function rethrowDuplicateMenu(error: unknown): never {
  if (!isConstraintViolation(error, MENU_DAY_UNIQUE_INDEX)) throw error;
  throw new ApiError("menu_day_exists", { field: "venue" });
}

export function listMenuDays(context: AppContext, query: MenuDayQuery): Promise<Page<MenuDayRow>> {
  const today = getToday(context);
  const conditionsByPeriod = {
    upcoming: gte(menuDays.date, today),
    past: lt(menuDays.date, today),
  };
  return fetchPage(
    {
      direction: query.period === "past" ? "desc" : "asc",
      columns: { date: menuDays.date, venue: menuDays.venue },
    },
    query,
    ({ afterCursor, orderBy, limit }) =>
      context.database
        .select()
        .from(menuDays)
        .where(and(query.period && conditionsByPeriod[query.period], afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
  );
}

export async function getMenuDay({ database }: AppContext, id: string): Promise<MenuDayRow> {
  return requireRow(await database.select().from(menuDays).where(eq(menuDays.id, id)));
}

export async function createMenuDay(
  { database }: AppContext,
  input: MenuDayInput,
): Promise<MenuDayRow> {
  return requireRow(
    await database.insert(menuDays).values(input).returning().catch(rethrowDuplicateMenu),
  );
}

export function updateMenuDay(
  { database }: AppContext,
  id: string,
  changes: Partial<MenuDayInput>,
): Promise<MenuDayRow> {
  return runTransaction(database, async (transaction) => {
    const menuDay = await updateRow(transaction, menuDays, eq(menuDays.id, id), changes).catch(
      rethrowDuplicateMenu,
    );
    if (!hasDish(menuDay)) throw new ApiError("menu_day_empty", { field: "lunch" });
    return menuDay;
  });
}

export async function deleteMenuDay({ database }: AppContext, id: string): Promise<void> {
  requireRow(await database.delete(menuDays).where(eq(menuDays.id, id)).returning());
}
