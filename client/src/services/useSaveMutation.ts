import type { RouteDefinition, RouteResponse } from "@foyer/contract/core/route";
import type * as z from "zod";
import { sendRequest } from "./api";
import { useApiMutation } from "./routeHooks";
import type { RouteMutation } from "./routeHooks";
import { useChangedFields } from "./useChangedFields";

interface SaveOptions<Entity> {
  invalidates: RouteDefinition[];
  onSuccess?: (entity: Entity) => unknown;
  /** Added to the body of an update. */
  updateFields?: object;
}

/** Creates an entity, or updates the changed fields of `original`, from which the form was filled. */
export function useSaveMutation<Create extends RouteDefinition>(
  routes: { create: Create; update: RouteDefinition },
  original: { id: string; [name: string]: unknown } | undefined,
  { updateFields, ...options }: SaveOptions<RouteResponse<Create>>,
): RouteMutation<Create, z.input<Create["body"]>> {
  const selectChangedFields = useChangedFields(original);

  function saveEntity(values: object): Promise<unknown> {
    if (!original) return sendRequest(routes.create, { body: values });
    return sendRequest(routes.update, {
      params: { id: original.id },
      body: { ...selectChangedFields(values), ...updateFields },
    });
  }

  return useApiMutation(
    (values) => saveEntity(values as object) as Promise<RouteResponse<Create>>,
    options,
  );
}
