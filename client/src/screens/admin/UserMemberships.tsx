import type { MembershipPlan } from "@foyer/contract/membershipPlans";
import { hasMembershipEnded } from "@foyer/contract/memberships";
import type { Membership } from "@foyer/contract/memberships";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { QueryFallback } from "../../components/feedback/QueryFallback";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useDateRangeFormatter } from "../../formatting/useDateRangeFormatter";
import { usePlansOnSale } from "../../services/membershipPlans";
import { useRevokeMembership, useUserMemberships } from "../../services/memberships";
import { MembershipBadge } from "../card/MembershipBadge";
import { PeriodGrantSheet, PlanGrantSheet } from "./GrantSheets";

function MembershipRow({ membership }: { membership: Membership }): ReactElement {
  const { id, number, status } = membership;
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const { requestConfirmation } = useOverlays();
  const revocation = useRevokeMembership();

  async function revokeMembership(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("admin.memberships.revokeTitle"),
      message: t("admin.memberships.revokeMessage"),
      confirmLabel: t("admin.memberships.revoke"),
      isDestructive: true,
    });
    if (isConfirmed) await revocation.mutateAsync({ params: { id }, body: { status: "revoked" } });
  }

  return (
    <ListRow
      title={t("admin.memberships.number", { number })}
      subtitle={formatDateRange(membership.validFrom, membership.validTo)}
      badge={<MembershipBadge status={status} />}
      trailing={
        !hasMembershipEnded(membership) && (
          <IconButton
            icon="block"
            tone="danger"
            label={t("admin.memberships.revoke")}
            onPress={revokeMembership}
          />
        )
      }
    />
  );
}

export function UserMemberships({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { openActionMenu } = useOverlays();
  const query = useUserMemberships(userId);
  const { data: plans = [] } = usePlansOnSale();
  const [grantedPlan, setGrantedPlan] = useState<MembershipPlan>();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);

  function openGrantMenu(): void {
    openActionMenu({
      title: t("admin.memberships.grantTitle"),
      actions: [
        ...plans.map((plan) => ({
          label: plan.name,
          icon: "card-membership" as const,
          onPress: () => setGrantedPlan(plan),
        })),
        {
          label: t("admin.memberships.customPeriod"),
          icon: "date-range",
          onPress: () => setIsPeriodSheetOpen(true),
        },
      ],
    });
  }

  if (!query.data) return <QueryFallback query={query} />;
  return (
    <>
      <ListGroup title={t("admin.memberships.title")}>
        {query.data.map((membership) => (
          <MembershipRow key={membership.id} membership={membership} />
        ))}
        <ListRow icon="add" title={t("admin.memberships.grantTitle")} onPress={openGrantMenu} />
      </ListGroup>
      {grantedPlan && (
        <PlanGrantSheet
          userId={userId}
          plan={grantedPlan}
          onClose={() => setGrantedPlan(undefined)}
        />
      )}
      {isPeriodSheetOpen && (
        <PeriodGrantSheet userId={userId} onClose={() => setIsPeriodSheetOpen(false)} />
      )}
    </>
  );
}
