import { useAppNavigation } from "../../routes/navigation";
import type { StackParams } from "../../routes/navigation";

/** Returns the function that opens the report form for a post, a housing listing or a ride. */
export function useReportContent(): (target: StackParams["ReportForm"]) => void {
  const navigation = useAppNavigation();
  return (target) => navigation.navigate("ReportForm", target);
}
