import type { RouteDefinition, RouteResponse } from "@foyer/contract/core/route";
import { useState } from "react";
import type * as z from "zod";
import { sendRequest } from "./api";
import { useApiMutation } from "./routeHooks";
import type { RouteMutation } from "./routeHooks";

interface SaveOptions<Entity> {
  invalidates: RouteDefinition[];
  onSuccess?: (entity: Entity) => unknown;
  /** Added to the body of an update. */
  updateFields?: object;
}

/**
 * Creates an entity, or updates `original`, from which the form was filled. An update sends only
 * the changed fields, so it keeps what a colleague has changed in the others meanwhile.
 */
export function useSaveMutation<Create extends RouteDefinition>(
  routes: { create: Create; update: RouteDefinition },
  original: { id: string; [name: string]: unknown } | undefined,
  { updateFields, ...options }: SaveOptions<RouteResponse<Create>>,
): RouteMutation<Create, z.input<Create["body"]>> {
  // Kept across attempts: one that lost its response may have been applied, so a revert is sent too.
  const [changedNames] = useState(() => new Set<string>());

  function saveEntity(values: object): Promise<unknown> {
    if (!original) return sendRequest(routes.create, { body: values });
    const entries = Object.entries(values);
    for (const [name, value] of entries) {
      if (JSON.stringify(value) !== JSON.stringify(original[name])) changedNames.add(name);
    }
    const changes = Object.fromEntries(entries.filter(([name]) => changedNames.has(name)));
    return sendRequest(routes.update, {
      params: { id: original.id },
      body: { ...changes, ...updateFields },
    });
  }

  return useApiMutation(
    (values) => saveEntity(values as object) as Promise<RouteResponse<Create>>,
    options,
  );
}
