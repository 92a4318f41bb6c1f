import * as z from "zod";
import { createTextSchema, dateSchema, idParamsSchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

export const MEALS = ["lunch", "dinner"] as const;
export type Meals = Record<(typeof MEALS)[number], string[]>;

export const menuDaySchema = z.object({
  id: z.string(),
  date: z.string(),
  venue: z.string(),
  lunch: z.array(z.string()),
  dinner: z.array(z.string()),
});
export type MenuDay = z.output<typeof menuDaySchema>;

const dishesSchema = z.array(createTextSchema({ max: 200 })).max(20);

const menuDayFieldsSchema = z.object({
  date: dateSchema,
  venue: createTextSchema({ max: 100 }).overwrite((venue) => venue.replace(/\s+/g, " ")),
  lunch: dishesSchema.optional(),
  dinner: dishesSchema.optional(),
});
export type MenuDayInput = z.output<typeof menuDayFieldsSchema>;

export function hasDish({ lunch = [], dinner = [] }: Partial<Meals>): boolean {
  return lunch.length + dinner.length > 0;
}

export const menuDayInputSchema = menuDayFieldsSchema.refine(
  hasDish,
  createIssue("menu_day_empty", { field: "lunch" }),
);

const menuPeriodSchema = z.enum(["upcoming", "past"]);
export type MenuPeriod = z.output<typeof menuPeriodSchema>;

const menuDayQuerySchema = pageQuerySchema.extend({ period: menuPeriodSchema.optional() });
export type MenuDayQuery = z.output<typeof menuDayQuerySchema>;

export const menuDayRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/menu-days",
    summary: "List menus by date; past ones come latest first",
    role: "student",
    query: menuDayQuerySchema,
    response: createPageSchema(menuDaySchema),
  }),
  create: defineRoute({
    method: "POST",
    path: "/menu-days",
    summary: "Add the menu of one date and venue",
    role: "staff",
    body: menuDayInputSchema,
    response: menuDaySchema,
  }),
  get: defineRoute({
    method: "GET",
    path: "/menu-days/:id",
    summary: "Read a menu",
    role: "student",
    params: idParamsSchema,
    response: menuDaySchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/menu-days/:id",
    summary: "Change a menu",
    role: "staff",
    params: idParamsSchema,
    body: menuDayFieldsSchema.partial(),
    response: menuDaySchema,
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/menu-days/:id",
    summary: "Delete a menu",
    role: "staff",
    params: idParamsSchema,
  }),
};
