import type { HubSection } from "@foyer/contract/hubEntries";
import type { IconName } from "../../components/graphics/Icon";

export const SECTION_ICONS: Record<HubSection, IconName> = {
  place: "apartment",
  housing: "bed",
  partner: "handshake",
  support: "support",
};
