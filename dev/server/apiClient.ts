import type { RouteDefinition, RouteRequest, RouteResponse } from "@foyer/contract/core/route";
import { createSession } from "@foyer/server/controllers/auth/sessions";
import { requireRow } from "@foyer/server/database/errors";
import { users } from "@foyer/server/models/users";
import { eq } from "drizzle-orm";
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from "fastify";

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls the API in-process, for sample content and tests. */
export class ApiClient {
  constructor(
    private readonly app: FastifyInstance,
    readonly token?: string,
  ) {}

  /** Returns the response, whatever its status. */
  sendRequest(
    route: Pick<RouteDefinition, "method" | "path">,
    { params = {}, query = {}, body, headers }: RequestParts = {},
  ): Promise<LightMyRequestResponse> {
    const queryEntries = Object.entries(query).filter(
      ([, value]) => value !== undefined && value !== null,
    );
    return this.app.inject({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_match, name: string) =>
        encodeURIComponent(String(params[name])),
      ),
      query: Object.fromEntries(queryEntries.map(([name, value]) => [name, String(value)])),
      body: body as InjectOptions["body"],
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...headers },
    });
  }

  /** Returns the parsed body, or throws on a status of 400 or more. */
  async callRoute<Route extends RouteDefinition>(
    route: Route,
    parts?: Partial<RouteRequest<Route>>,
  ): Promise<RouteResponse<Route>> {
    const response = await this.sendRequest(route, parts as RequestParts);
    assertSuccess(route.path, response);
    return (route.response ? response.json() : undefined) as RouteResponse<Route>;
  }

  /** Uploads `bytes` and returns the file's id. */
  async uploadFile(bytes: Uint8Array, fileName = "upload"): Promise<string> {
    const body = new FormData();
    body.append("file", new Blob([new Uint8Array(bytes)]), fileName);
    const response = await this.sendRequest({ method: "POST", path: "/media" }, { body });
    assertSuccess("/media", response);
    return response.json<{ id: string }>().id;
  }
}

function assertSuccess(path: string, { statusCode, body }: LightMyRequestResponse): void {
  if (statusCode >= 400) throw new Error(`${path} answered ${statusCode}: ${body}`);
}

export type UserClient = ApiClient & { id: string; email: string; token: string };

/** Opens a session for the existing account of `email`, without a sign-in code. */
export async function createUserClient(app: FastifyInstance, email: string): Promise<UserClient> {
  const { id } = requireRow(
    await app.context.database.select({ id: users.id }).from(users).where(eq(users.email, email)),
  );
  const token = await createSession(app.context, id);
  return Object.assign(new ApiClient(app, token), { id, email, token });
}
