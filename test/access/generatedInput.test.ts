import fc from "fast-check";
import { expect, test } from "vitest";
import { setUpTestServer } from "../support/apiTest.ts";
import { listOperations, parseRouteKey, ROUTE_TABLE } from "./routeTable.ts";

const server = setUpTestServer();

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RANDOM_VALUES_PER_FIELD = 6;
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString("base64url");

const EDGE_VALUES = [
  ...[undefined, null, true, [], [null], {}],
  ...[-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...["", "a\0b", "\ud800", "%_\\'\":*&|!", "ﷺ".repeat(100), "x".repeat(6000), UNKNOWN_ID],
  ...[
    "0000-01-01",
    "2027-02-30",
    "2199-12-31",
    "0000-01-01T00:00:00Z",
    "1970-01-01T00:00:00+23:59",
  ],
  ...[
    ["a\0", UNKNOWN_ID],
    [2 ** 53, 2 ** 53],
    ["9999-99-99T00:00:00Z", UNKNOWN_ID],
  ].map(encodeCursor),
];

/** Lists the path of every field in a JSON schema, with the values at the edge of what it accepts. */
function listFields(schema, path) {
  const boundaryValues = [
    ...(schema.enum ?? []),
    schema.const,
    schema.minimum,
    schema.maximum,
    schema.maxLength && "é".repeat(schema.maxLength),
  ].filter((value) => value !== undefined);
  return [
    { path, boundaryValues },
    ...(schema.anyOf ?? schema.oneOf ?? [])
      .filter(({ type }) => type !== "null")
      .flatMap((variant) => listFields(variant, path)),
    ...(schema.items ? listFields(schema.items, [...path, 0]) : []),
    ...(schema.prefixItems ?? []).flatMap((item, index) => listFields(item, [...path, index])),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listFields(property, [...path, name]),
    ),
  ];
}

function listRequestFields({ parameters = [], requestBody }) {
  const bodySchema = requestBody?.content["application/json"]?.schema;
  return [
    ...parameters.flatMap((parameter) =>
      listFields(parameter.schema, [parameter.in === "path" ? "params" : "query", parameter.name]),
    ),
    ...listFields(bodySchema ?? {}, ["body"]),
  ];
}

function replaceValue(container, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = typeof key === "number" ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(copy[key], rest, value);
  return copy;
}

test.each(Object.entries(ROUTE_TABLE))(
  "%s answers generated input without a 5xx",
  async (routeKey, [allowedRoles, buildRequest]) => {
    const admin = await server.signInAs("admin");
    let caller, validRequest;

    for (const [index, { path, boundaryValues }] of listRequestFields(
      listOperations(server).get(routeKey),
    ).entries()) {
      if (path[0] === "body" && routeKey.startsWith("GET")) continue;
      const randomValues = fc.sample(fc.jsonValue({ stringUnit: "binary", maxDepth: 1 }), {
        seed: SEED + index,
        numRuns: RANDOM_VALUES_PER_FIELD,
      });
      for (const value of [...boundaryValues, ...EDGE_VALUES, ...randomValues]) {
        if (!caller) {
          caller = await server.createUser(allowedRoles.at(-1));
          validRequest = await buildRequest?.({ server, admin, owner: caller });
        }
        const urlText = typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);
        const request = replaceValue(validRequest, path, path[0] === "body" ? value : urlText);
        const { statusCode } = await caller.sendRequest(parseRouteKey(routeKey), {
          ...request,
          body: JSON.stringify(request.body),
          headers: request.body === undefined ? {} : { "content-type": "application/json" },
        });
        expect(
          statusCode,
          `${path.join(".")} = ${JSON.stringify(value)?.slice(0, 80)}`,
        ).toBeLessThan(500);
        // A successful write may have used up the entity or the account.
        if (statusCode < 400 && !routeKey.startsWith("GET")) caller = undefined;
      }
    }
  },
);
