import type { ReactElement } from "react";
import { useSchoolClock } from "../../services/calendar";
import { MenuForm } from "./MenuForm";

export function NewMenuScreen(): ReactElement {
  const { date } = useSchoolClock();
  return <MenuForm menuDay={{ date }} />;
}
