import type * as z from "zod";
import type { Role } from "./roles.ts";

/** The single declaration of a route. The server registers it and the app calls it. */
export interface RouteDefinition {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Path with `:name` placeholders that match the keys of `params`. */
  path: string;
  summary: string;
  /** Required role, or `public` for no token. There is no default, so no route is open by omission. */
  role: Role | "public";
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Name of the file field of a multipart body, which the handler reads itself. */
  fileField?: string;
  /** JSON response; keys that it does not declare are stripped. Without it the route answers 204. */
  response?: z.ZodType;
  /** Content type of a response that is not JSON. */
  responseContentType?: string;
}

type RequestPart = "params" | "query" | "body";

/** What the app sends: the schemas' input types. */
export type RouteRequest<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.input<Route[Part]>;
};

/** What a handler receives: the schemas' output types. */
export type ParsedRouteRequest<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.output<Route[Part]>;
};

/** What the app receives. */
export type RouteResponse<Route extends RouteDefinition> = Route extends { response: z.ZodType }
  ? z.output<Route["response"]>
  : void;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}
