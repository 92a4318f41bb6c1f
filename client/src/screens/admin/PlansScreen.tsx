import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import { ListRow } from "../../components/lists/ListRow";
import { useDateRangeFormatter } from "../../formatting/useDateRangeFormatter";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useConsolePlans } from "../../services/membershipPlans";
import { useToday } from "../../services/useToday";
import { ConsoleList } from "../console/ConsoleList";

export function PlansScreen({ navigation }: ScreenProps<"ConsolePlans">): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const today = useToday();
  const query = useConsolePlans();
  return (
    <ConsoleList
      title={t("admin.plans.title")}
      createLabel={t("admin.plans.newTitle")}
      onCreate={() => navigation.navigate("NewPlan")}
      query={query}
      empty={{
        icon: "card-membership",
        title: t("admin.plans.empty"),
        message: t("admin.plans.emptyHint"),
      }}
      renderItem={(plan) => (
        <ListRow
          title={plan.name}
          subtitle={formatDateRange(plan.validFrom, plan.validTo)}
          value={formatPrice(plan.price)}
          badge={
            plan.active &&
            plan.validTo >= today && <Badge label={t("admin.plans.active")} tone="success" />
          }
          onPress={() => navigation.navigate("EditPlan", { planId: plan.id })}
        />
      )}
    />
  );
}
