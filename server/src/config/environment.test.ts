import { expect, test } from "vitest";
import { createDevConfig } from "../../../dev/server/config.ts";
import { parseConfig } from "./environment.ts";

test("names each missing setting and its fix", () => {
  expect(() => parseConfig({ SCHOOL_NAME: " " })).toThrow(
    /DATABASE_URL is missing: set it to PostgreSQL's address[^]*SCHOOL_NAME is missing/,
  );
});

test.each([
  ["SCHOOL_TIME_ZONE", "Paris"],
  ["APP_SECRET", "short"],
  ["PUBLIC_URL", "foyer.example.org"],
  ["ADMIN_EMAILS", "president"],
  ["MAP_CENTER", "45,78"],
  ["MAPBOX_ACCESS_TOKEN", "sk.secret"],
])("refuses %s=%s", (name, value) => {
  expect(() => createDevConfig({ [name]: value })).toThrow(`${name} is invalid: set it to`);
});

test("normalises values as people type them", () => {
  const config = createDevConfig({
    ALLOWED_EMAIL_DOMAINS: " @School.Example, etu.school.example; ",
    PUBLIC_URL: "http://localhost:3000/",
    SCHOOL_TIME_ZONE: "europe/paris",
    CURRENCY: "chf",
    MAP_CENTER: "45,78; 4,87",
  });
  expect(config).toMatchObject({
    ALLOWED_EMAIL_DOMAINS: ["school.example", "etu.school.example"],
    PUBLIC_URL: "http://localhost:3000",
    SCHOOL_TIME_ZONE: "Europe/Paris",
    CURRENCY: "CHF",
    MAP_CENTER: { lat: 45.78, lng: 4.87 },
  });
});
