import { dateSchema } from "@foyer/contract/core/fields";
import { getWeekday, getWeekStart } from "@foyer/contract/core/weekdays";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../routes/navigation";
import { useToday } from "../../services/useToday";
import { ClassForm } from "./ClassForm";

export function NewClassScreen({ route }: ScreenProps<"NewClass">): ReactElement {
  const today = useToday();
  // A deep link can carry any text.
  const date = dateSchema.catch(today).parse(route.params?.date);
  return (
    <ClassForm initialValues={{ weekday: getWeekday(date), repeatFrom: getWeekStart(date) }} />
  );
}
