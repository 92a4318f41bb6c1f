import type { MembershipPlan } from "@foyer/contract/membershipPlans";
import { periodGrantSchema, planGrantSchema } from "@foyer/contract/memberships";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { DateField } from "../../components/forms/DateField";
import { FormSheet } from "../../components/forms/FormSheet";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { useFormatters } from "../../formatting/useFormatters";
import { useGrantMembership } from "../../services/memberships";
import { useToday } from "../../services/useToday";

interface GrantSheetProps {
  userId: string;
  onClose: () => void;
}

export function PlanGrantSheet({
  userId,
  plan,
  onClose,
}: GrantSheetProps & { plan: MembershipPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const grantMembership = useGrantMembership();
  const form = useSchemaForm({
    schema: planGrantSchema,
    defaultValues: { userId, planId: plan.id, paymentMethod: "cash" },
    onSubmit: (body) => grantMembership.mutateAsync({ body }),
    onSuccess: onClose,
    isGuarded: false,
  });
  return (
    <FormSheet
      form={form}
      isOpen
      onClose={onClose}
      title={plan.name}
      submitLabel={t("admin.memberships.grant")}
    >
      <ChoiceField
        form={form}
        name="paymentMethod"
        label={t("admin.memberships.payment")}
        hint={t("admin.memberships.paymentHint")}
        options={[
          { value: "cash", label: t("admin.memberships.cash", { price: formatMoney(plan.price) }) },
          { value: "guest", label: t("common.free") },
        ]}
      />
    </FormSheet>
  );
}

export function PeriodGrantSheet({ userId, onClose }: GrantSheetProps): ReactElement {
  const { t } = useTranslation();
  const grantMembership = useGrantMembership();
  const form = useSchemaForm({
    schema: periodGrantSchema,
    defaultValues: { userId, validFrom: useToday() },
    onSubmit: (body) => grantMembership.mutateAsync({ body }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      isOpen
      onClose={onClose}
      title={t("admin.memberships.grantTitle")}
      submitLabel={t("admin.memberships.grant")}
    >
      <DateField form={form} name="validFrom" label={t("admin.firstDay")} />
      <DateField form={form} name="validTo" label={t("admin.lastDay")} />
    </FormSheet>
  );
}
