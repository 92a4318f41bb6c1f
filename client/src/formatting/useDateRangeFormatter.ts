import { useFormatters } from "./useFormatters";

export function useDateRangeFormatter(): (firstDate: string, lastDate: string) => string {
  const { formatFullDate } = useFormatters();
  return (firstDate, lastDate) =>
    [...new Set([firstDate, lastDate])].map(formatFullDate).join(" – ");
}
