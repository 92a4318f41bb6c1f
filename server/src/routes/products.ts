import { productRoutes } from "@foyer/contract/products";
import type { FastifyInstance } from "fastify";
import {
  createProduct,
  getProduct,
  listProducts,
  updateProduct,
} from "../controllers/shop/products.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerProductRoutes(app: FastifyInstance): void {
  registerRoute(app, productRoutes.list, ({ context, user, query }) =>
    listProducts(context, user, query),
  );
  registerRoute(app, productRoutes.get, ({ context, user, params }) =>
    getProduct(context, user, params.id),
  );
  registerRoute(app, productRoutes.create, ({ context, body }) => createProduct(context, body));
  registerRoute(app, productRoutes.update, ({ context, params, body }) =>
    updateProduct(context, params.id, body),
  );
}
