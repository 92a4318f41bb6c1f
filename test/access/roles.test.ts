import { expect, test } from "vitest";
import { setUpTestServer } from "../support/apiTest.ts";
import { EVERYONE, listOperations, parseRouteKey, ROUTE_TABLE } from "./routeTable.ts";

const server = setUpTestServer();

test("ROUTE_TABLE lists every route", () => {
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual([...listOperations(server).keys()].sort());
});

test.each(Object.entries(ROUTE_TABLE))(
  "%s serves only its callers",
  async (routeKey, [allowedRoles, buildRequest, otherOwnerRoles]) => {
    const route = parseRouteKey(routeKey);
    const admin = await server.signInAs("admin");

    for (const role of EVERYONE) {
      const isAnonymous = role === "anonymous";
      const owner = await server.createUser(isAnonymous ? "student" : role);
      const caller = isAnonymous ? server.anonymous : owner;
      const { statusCode, body } = await caller.sendRequest(
        route,
        await buildRequest?.({ server, admin, owner }),
      );
      if (allowedRoles.includes(role)) expect(statusCode, `${role}: ${body}`).toBeLessThan(400);
      else expect(statusCode, role).toBe(isAnonymous ? 401 : 403);

      if (!otherOwnerRoles || isAnonymous) continue;
      const otherRequest = await buildRequest({ server, admin, owner: await server.createUser() });
      const expectedStatuses = otherOwnerRoles.includes(role) ? [200, 204] : [403, 404];
      expect(
        (await caller.sendRequest(route, otherRequest)).statusCode,
        `${role}, not the owner`,
      ).toBeOneOf(expectedStatuses);
    }
  },
);
