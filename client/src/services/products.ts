import { productRoutes } from "@foyer/contract/products";
import type { Product, ProductCategory, ProductInput } from "@foyer/contract/products";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { usePagedQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";
import { useSaveMutation } from "./useSaveMutation";

export function useProducts(category?: ProductCategory): PagedQuery<Product> {
  return usePagedQuery(productRoutes.list, { query: { category } }, { persistence: "recent" });
}

export function useConsoleProducts(query: string): PagedQuery<Product> {
  return usePagedQuery(productRoutes.list, { query: { query, includeInactive: true } });
}

export function useEditableProduct(id: string): UseQueryResult<Product> {
  return useEditableQuery(productRoutes.get, { params: { id } });
}

export function useSaveProduct(product?: Product): UseMutationResult<Product, Error, ProductInput> {
  const [editId] = useState(() => randomUUID());
  return useSaveMutation(productRoutes, product, {
    invalidates: [productRoutes.list],
    updateFields: { previousStock: product?.stock, editId },
  });
}
