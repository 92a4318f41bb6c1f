import type { AppContext } from "@foyer/server/context";
import { getToday } from "@foyer/server/controllers/school";
import { generateToken } from "@foyer/server/controllers/secrets";
import { memberships } from "@foyer/server/models/memberships";
import { addDays } from "date-fns/addDays";

/** Makes `userId` a member from today for about a year. */
export async function insertTestMembership(context: AppContext, userId: string): Promise<void> {
  const now = context.clock.now();
  await context.database.insert(memberships).values({
    userId,
    cardToken: generateToken(),
    validFrom: getToday(context),
    validTo: addDays(now, 364).toISOString().slice(0, 10),
    createdAt: now,
  });
}
