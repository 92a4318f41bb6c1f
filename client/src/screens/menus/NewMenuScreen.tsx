import type { ReactElement } from "react";
import { MenuForm } from "./MenuForm";

export function NewMenuScreen(): ReactElement {
  return <MenuForm />;
}
