import { once } from "node:events";
import { createServer } from "node:http";
import { postRoutes } from "@foyer/contract/posts";
import { profileRoutes } from "@foyer/contract/profile";
import { onlineManager } from "@tanstack/react-query";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { setUpTestServer } from "../../../test/support/apiTest.ts";
import { findFreePort } from "../../../test/support/ports.ts";

const storedRows = vi.hoisted(() => new Map<string, string>());
const readStoredRow = vi.hoisted(() => vi.fn(async (key: string) => storedRows.get(key) ?? null));
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: {
    getAllKeys: async () => [...storedRows.keys()],
    getItem: readStoredRow,
    setItem: async (key: string, value: string) => void storedRows.set(key, value),
    removeItem: async (key: string) => void storedRows.delete(key),
  },
}));

vi.mock("./useIsScreenFocused", () => ({}));

const server = setUpTestServer();
const PERMANENT = { persistence: "permanent" } as const;

beforeEach(() => storedRows.clear());

/** Loads new instances of the services, as a cold start does. */
async function launchApp(token: string) {
  vi.resetModules();
  const app = {
    ...(await import("./api")),
    ...(await import("./queryPersistence")),
    ...(await import("./routeCache")),
    ...(await import("./routeHooks")),
    ...(await import("./sessionLifecycle")),
    ...(await import("./sessionToken")),
    ...(await import("./userStore")),
  };
  const draftStore = app.createUserStore("draft", () => ({ text: "" }));
  app.setServerUrl(server.url);
  await app.restoreSession({
    readToken: async () => token,
    writeToken: vi.fn(),
    deleteToken: vi.fn(),
  });
  return { ...app, draftStore };
}

test("restores opted-in queries and stores after a failed refetch and a restart", async () => {
  const { token, email } = await server.createUser();
  const app = await launchApp(token);
  await app.fetchRouteData(profileRoutes.get, {}, PERMANENT);
  await app.fetchRouteData(postRoutes.list, {});
  app.draftStore.setState({ text: "Hello" });
  app.setServerUrl(`http://127.0.0.1:${await findFreePort()}`);
  await expect(app.fetchRouteData(profileRoutes.get, {}, PERMANENT)).rejects.toThrow(
    "You're offline",
  );
  storedRows.set("user/query/damaged", "{");
  storedRows.set("user/query/outdated", '{"version":0}');

  const restartedApp = await launchApp(token);
  expect(restartedApp.getRouteData(profileRoutes.get, {})).toMatchObject({ email });
  expect(restartedApp.getRouteData(postRoutes.list, {})).toBeUndefined();
  expect(restartedApp.draftStore.getState()).toEqual({ text: "Hello" });
  expect(storedRows.size).toBe(2);
});

test.each([
  [200, '{"captive":true}'],
  [200, "<html>Log in</html>"],
  [511, "<html>Log in</html>"],
])("treats a captive portal's %i %s as offline and keeps the row", async (status, body) => {
  const portal = createServer((_request, response) => response.writeHead(status).end(body));
  await once(portal.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void portal.close());
  const { token, email } = await server.createUser();
  const app = await launchApp(token);
  await app.fetchRouteData(profileRoutes.get, {}, PERMANENT);

  app.setServerUrl(`http://127.0.0.1:${portal.address().port}`);
  await expect(app.fetchRouteData(profileRoutes.get, {}, PERMANENT)).rejects.toMatchObject({
    code: "offline",
  });
  expect(onlineManager.isOnline()).toBe(false);
  expect((await launchApp(token)).getRouteData(profileRoutes.get, {})).toMatchObject({ email });
});

test("restores a row whose read failed at the previous start", async () => {
  const { token, email } = await server.createUser();
  await (await launchApp(token)).fetchRouteData(profileRoutes.get, {}, PERMANENT);
  readStoredRow.mockRejectedValueOnce(new Error("database is locked"));
  await launchApp(token);
  expect((await launchApp(token)).getRouteData(profileRoutes.get, {})).toMatchObject({ email });
});

test("evicts the oldest recent rows and never a permanent one", async () => {
  const app = await launchApp("token");
  const text = "x".repeat(app.MAX_RECENT_CHARACTERS * 0.4);
  const ids = ["permanent", "oldest", "middle", "newest"];
  for (const id of ids) {
    app.setRouteData(
      postRoutes.get,
      { params: { id } },
      { text },
      { persistence: id === "permanent" ? id : "recent" },
    );
  }
  const { getRouteData } = await launchApp("token");
  expect(ids.filter((id) => getRouteData(postRoutes.get, { params: { id } }))).toEqual([
    "permanent",
    "middle",
    "newest",
  ]);
});

test("deletes a row when the server answers not_found", async () => {
  const staff = await server.createUser("staff");
  const { id } = await staff.callRoute(postRoutes.create, {
    body: { kind: "post", text: "Hello" },
  });
  const app = await launchApp(staff.token);
  await app.fetchRouteData(postRoutes.get, { params: { id } }, PERMANENT);
  expect(storedRows.size).toBe(1);
  await staff.callRoute(postRoutes.delete, { params: { id } });
  await expect(app.fetchRouteData(postRoutes.get, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
  expect(storedRows.size).toBe(0);
});

test("stores nothing that arrives after sign-out", async () => {
  const app = await launchApp((await server.createUser()).token);
  await app.fetchRouteData(profileRoutes.get, {}, PERMANENT);
  const pendingRequest = app.callApi(profileRoutes.get);
  await app.endSession();
  app.draftStore.setState({ text: "Late write" });
  await expect(pendingRequest).rejects.toMatchObject({ code: "cancelled" });
  expect(storedRows.size).toBe(0);

  await app.startSession("next-token");
  expect(app.draftStore.getState()).toEqual({ text: "" });
});

test("a 401 for a previous token does not end the current session", async () => {
  const { token } = await server.createUser();
  const app = await launchApp("revoked-token");
  const pendingRequest = app.callApi(profileRoutes.get);
  await app.startSession(token);
  await expect(pendingRequest).rejects.toThrow();
  expect(app.isSignedIn()).toBe(true);
});
