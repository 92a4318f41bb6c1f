import { randomUUID } from "node:crypto";
import { productRoutes } from "@foyer/contract/products";
import { describe, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { createUsers, insertProduct } from "../../../../test/support/checkoutFixtures.ts";
import { buyProduct } from "../../../../test/support/shopFixtures.ts";

const INPUT = {
  name: "Mug",
  category: "merch",
  priceMember: 600,
  priceRegular: 800,
  stock: 5,
} as const;

const server = setUpTestServer();

describe("POST /products", () => {
  it("creates an active product without an image", async () => {
    const staff = await server.signInAs("staff");
    const product = await staff.callRoute(productRoutes.create, { body: INPUT });
    expect(product).toMatchObject({ ...INPUT, active: true, imageUrl: null });
  });

  it("refuses an editor, a negative stock and an unknown imageFileId", async () => {
    const [editor, staff] = await Promise.all([
      server.signInAs("editor"),
      server.signInAs("staff"),
    ]);
    await expectApiError(editor.sendRequest(productRoutes.create, { body: INPUT }), "forbidden");
    await expectApiError(
      staff.sendRequest(productRoutes.create, { body: { ...INPUT, stock: -1 } }),
      "validation_failed",
    );
    await expectApiError(
      staff.sendRequest(productRoutes.create, { body: { ...INPUT, imageFileId: randomUUID() } }),
      "upload_expired",
    );
  });
});

describe("GET /products", () => {
  it("pages one category by name, ignoring case and accents", async () => {
    for (const name of ["Waffle", "Éclair", "cookie"])
      await insertProduct(server, { name, category: "snack" });
    const student = await server.signInAs("student");
    const query = { category: "snack", limit: 2 } as const;
    const first = await student.callRoute(productRoutes.list, { query });
    const second = await student.callRoute(productRoutes.list, {
      query: { ...query, cursor: first.nextCursor! },
    });
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
      "cookie",
      "Éclair",
      "Waffle",
    ]);
  });

  it("returns an inactive product to staff only", async () => {
    const { id } = await insertProduct(server, { name: "Old scarf", active: false });
    const [student, staff] = await Promise.all([
      server.signInAs("student"),
      server.signInAs("staff"),
    ]);
    const query = { query: "scarf", includeInactive: true };
    expect(
      (await student.callRoute(productRoutes.list, { query: { query: "scarf" } })).items,
    ).toEqual([]);
    await expectApiError(student.sendRequest(productRoutes.get, { params: { id } }), "not_found");
    await expectApiError(student.sendRequest(productRoutes.list, { query }), "forbidden");
    expect((await staff.callRoute(productRoutes.list, { query })).items).toMatchObject([{ id }]);
  });
});

describe("PATCH /products/:id after a sale of 3 out of 10", () => {
  it.each([
    [{}, 7],
    [{ name: "Green tea" }, 7],
    [{ name: "Green tea", stock: 10, previousStock: 10 }, 7],
    [{ stock: 30, previousStock: 10 }, 27],
    [{ stock: 0, previousStock: 10 }, 0],
    [{ stock: 30 }, 30],
  ])("with %j leaves stock at %i", async (body, expectedStock) => {
    const { id } = await insertProduct(server, { stock: 10 });
    await buyProduct(await server.createUser(), id, 3);
    const staff = await server.signInAs("staff");
    const product = await staff.callRoute(productRoutes.update, { params: { id }, body });
    expect(product).toMatchObject({ stock: expectedStock, active: true });
  });
});

it("loses neither sales nor restocks that run concurrently", async () => {
  const { id } = await insertProduct(server, { stock: 20 });
  const staff = await server.signInAs("staff");
  const buyers = await createUsers(server, 8);
  await Promise.all(
    buyers.flatMap((buyer) => [
      buyProduct(buyer, id, 2),
      staff.callRoute(productRoutes.update, {
        params: { id },
        body: { stock: 25, previousStock: 20 },
      }),
    ]),
  );
  expect((await staff.callRoute(productRoutes.get, { params: { id } })).stock).toBe(
    20 - 8 * 2 + 8 * 5,
  );
});

it("applies a stock change once when its editId is repeated", async () => {
  const params = await insertProduct(server, { stock: 10 });
  const staff = await server.signInAs("staff");
  const body = { stock: 30, previousStock: 10, editId: randomUUID() };
  await staff.callRoute(productRoutes.update, { params, body });
  await buyProduct(staff, params.id, 3);
  expect((await staff.callRoute(productRoutes.update, { params, body })).stock).toBe(27);
  expect(
    (await staff.callRoute(productRoutes.update, { params, body: { ...body, stock: 32 } })).stock,
  ).toBe(29);
});
