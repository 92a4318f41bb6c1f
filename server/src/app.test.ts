import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import { profileRoutes } from "@foyer/contract/profile";
import { systemRoutes } from "@foyer/contract/system";
import { expect, test } from "vitest";
import { expectApiError, setUpTestServer } from "../../test/support/apiTest.ts";

const server = setUpTestServer();

test("answers /health and /openapi.json without a token", async () => {
  expect(await server.anonymous.callRoute(systemRoutes.getHealth)).toEqual({ status: "ok" });
  const { paths } = await server.anonymous.callRoute(systemRoutes.getOpenApi);
  expect(
    paths["/me"].patch.requestBody.content["application/json"].schema.properties,
  ).toHaveProperty("displayName");
});

test("returns 401 before validating the request", async () => {
  await expectApiError(
    server.anonymous.sendRequest(profileRoutes.update, { body: { year: "x" } }),
    "unauthenticated",
  );
});

test.each([
  ["fr-CA,fr;q=0.9,en;q=0.8", "Renseignez ce champ"],
  ["de, en;q=0.5, fr;q=0.2", "Fill in this field"],
  ["de", "Fill in this field"],
])("reports field errors for Accept-Language %s", async (acceptLanguage, expectedMessage) => {
  const client = await server.createUser();
  const request = client.sendRequest(profileRoutes.update, {
    body: { displayName: "  " },
    headers: { "accept-language": acceptLanguage },
  });
  expect((await expectApiError(request, "validation_failed")).fields).toEqual({
    displayName: expectedMessage,
  });
});

test("treats an empty query parameter as absent", async () => {
  const client = await server.createUser();
  const query = { limit: "", cursor: "", type: "", query: "" };
  expect(await client.callRoute(mediaItemRoutes.list, { query })).toEqual({
    items: [],
    nextCursor: null,
  });
});

test("refuses a JSON body over 1 MB and names the limit", async () => {
  const client = await server.createUser();
  const request = client.sendRequest(profileRoutes.update, {
    body: { displayName: "x".repeat(1_100_000) },
  });
  expect((await expectApiError(request, "body_too_large")).message).toContain("1 MB");
});

test("answers malformed JSON, a malformed URL and an unknown path in the error format", async () => {
  const client = await server.createUser();
  await expectApiError(
    client.sendRequest(profileRoutes.update, {
      body: "{",
      headers: { "content-type": "application/json" },
    }),
    "malformed_request",
  );
  await expectApiError(
    client.sendRequest({ method: "GET", path: "/events/%c0" }),
    "malformed_request",
  );
  await expectApiError(client.sendRequest({ method: "GET", path: "/unknown" }), "not_found");
});

test("PATCH /me trims text and ignores fields that a user may not set", async () => {
  const client = await server.createUser("member");
  const user = await client.callRoute(profileRoutes.update, {
    body: { displayName: " Ada ", assignedRoles: ["admin"], roles: ["admin"] },
  });
  expect(user).toMatchObject({ displayName: "Ada", roles: ["student", "member"] });
});
