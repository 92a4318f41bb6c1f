import { productRoutes } from "@foyer/contract/products";
import type { Product, ProductCategory, ProductInput } from "@foyer/contract/products";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { callApi } from "./api";
import { useApiMutation, usePagedQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";

export function useProducts(category?: ProductCategory): PagedQuery<Product> {
  return usePagedQuery(productRoutes.list, { query: { category } }, { persistence: "recent" });
}

export function useConsoleProducts(query: string): PagedQuery<Product> {
  return usePagedQuery(productRoutes.list, { query: { query, includeInactive: true } });
}

export function useEditableProduct(id: string): UseQueryResult<Product> {
  return useEditableQuery(productRoutes.get, { params: { id } });
}

/** `product` on the first render must be the one that the form was filled from. */
export function useSaveProduct(product?: Product): UseMutationResult<Product, Error, ProductInput> {
  const [edit] = useState(() => ({ previousStock: product?.stock, editId: randomUUID() }));
  return useApiMutation(
    (body) =>
      product
        ? callApi(productRoutes.update, {
            params: { id: product.id },
            body: { ...body, ...edit },
          })
        : callApi(productRoutes.create, { body }),
    { invalidates: [productRoutes.list] },
  );
}
