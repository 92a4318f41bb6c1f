import type { SupportRequest } from "@foyer/contract/supportRequests";
import type { ReactElement } from "react";
import { ListRow } from "../../../components/lists/ListRow";
import { useFormatters } from "../../../formatting/useFormatters";
import { SupportStatusBadge } from "./SupportStatusBadge";

interface SupportRequestRowProps {
  request: SupportRequest;
  onPress: () => void;
}

export function SupportRequestRow({ request, onPress }: SupportRequestRowProps): ReactElement {
  const { formatRelativeTime } = useFormatters();
  return (
    <ListRow
      title={request.topic}
      subtitle={formatRelativeTime(request.createdAt)}
      badge={<SupportStatusBadge status={request.status} />}
      onPress={onPress}
    />
  );
}
