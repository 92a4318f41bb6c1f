import { randomUUID } from "node:crypto";
import { associationRoutes } from "@foyer/contract/associations";
import { profileRoutes } from "@foyer/contract/profile";
import { userRoutes } from "@foyer/contract/users";
import { describe, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";

const server = setUpTestServer();

describe("GET /users", () => {
  it("finds a user by name or address, ignoring case and accents, for staff only", async () => {
    const user = await server.createUser("member", { displayName: "Maëlle Le Goff" });
    const staff = await server.signInAs("staff");
    for (const query of ["goff MAELLE", user.email]) {
      const { items } = await staff.callRoute(userRoutes.list, { query: { query } });
      expect(items).toMatchObject([{ id: user.id, roles: ["student", "member"] }]);
    }
    const editors = await staff.callRoute(userRoutes.list, { query: { role: "editor" } });
    expect(editors.items).toMatchObject([
      { displayName: "Sample Editor", roles: ["student", "editor"] },
    ]);
    await expectApiError(user.sendRequest(userRoutes.list), "forbidden");
  });
});

describe("PATCH /users/:id", () => {
  it("applies assigned roles to an open session and ignores derived ones", async () => {
    const [user, admin] = await Promise.all([server.createUser(), server.signInAs("admin")]);
    const params = { id: user.id };
    await admin.callRoute(userRoutes.update, {
      params,
      body: { roles: ["staff", "member", "staff"] },
    });
    expect((await user.callRoute(userRoutes.get, { params })).roles).toEqual(["student", "staff"]);
    await expectApiError(
      user.sendRequest(userRoutes.update, { params, body: { roles: ["admin"] } }),
      "forbidden",
    );

    await admin.callRoute(userRoutes.update, { params, body: { roles: [] } });
    await expectApiError(user.sendRequest(userRoutes.get, { params }), "forbidden");
  });

  it("changes nothing when an associationId is unknown", async () => {
    const [user, admin] = await Promise.all([server.createUser(), server.signInAs("admin")]);
    const body = { roles: ["editor"], associationIds: [randomUUID()] };
    await expectApiError(
      admin.sendRequest(userRoutes.update, { params: { id: user.id }, body }),
      "invalid_value",
    );
    expect((await user.callRoute(profileRoutes.get)).roles).toEqual(["student"]);
  });
});

describe("/associations", () => {
  it("refuses a name that differs only by case", async () => {
    const admin = await server.signInAs("admin");
    const params = await admin.callRoute(associationRoutes.create, { body: { name: "Big Band" } });
    const body = { name: " photo club" };
    await expectApiError(
      admin.sendRequest(associationRoutes.create, { body }),
      "association_name_taken",
    );
    await expectApiError(
      admin.sendRequest(associationRoutes.update, { params, body }),
      "association_name_taken",
    );
    const { items } = await (await server.signInAs("student")).callRoute(associationRoutes.list);
    expect(items.map(({ name }) => name)).toEqual(["Big Band", "Photo Club"]);
  });

  it("removes a deleted association from its editors", async () => {
    const admin = await server.signInAs("admin");
    const params = await admin.callRoute(associationRoutes.create, {
      body: { name: "Chess Club" },
    });
    const editor = await server.createUser("editor");
    await admin.callRoute(userRoutes.update, {
      params: { id: editor.id },
      body: { associationIds: [params.id] },
    });
    await admin.callRoute(associationRoutes.delete, { params });
    expect(await editor.callRoute(profileRoutes.get)).toMatchObject({
      roles: ["student", "editor"],
      associationIds: [],
    });
  });
});

describe("assertOtherAdminRemains", () => {
  it("returns last_admin for the only admin", async () => {
    const admin = await server.signInAs("admin");
    await expectApiError(
      admin.sendRequest(userRoutes.update, {
        params: { id: admin.id },
        body: { roles: ["staff"] },
      }),
      "last_admin",
    );
  });

  it("keeps one admin when every admin drops the role concurrently", async () => {
    const otherAdmins = await Promise.all(
      Array.from({ length: 7 }, () => server.createUser("admin")),
    );
    const admins = [await server.signInAs("admin"), ...otherAdmins];
    const responses = await Promise.all(
      admins.map((admin) =>
        admin.sendRequest(userRoutes.update, { params: { id: admin.id }, body: { roles: [] } }),
      ),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(7);
    const staff = await server.signInAs("staff");
    expect(
      (await staff.callRoute(userRoutes.list, { query: { role: "admin" } })).items,
    ).toHaveLength(1);
  });
});
