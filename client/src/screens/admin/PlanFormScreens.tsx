import { planInputSchema } from "@foyer/contract/membershipPlans";
import type { MembershipPlan } from "@foyer/contract/membershipPlans";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "../../components/forms/DateField";
import { FormLoader } from "../../components/forms/FormLoader";
import { FormScreen } from "../../components/forms/FormScreen";
import { LineListField } from "../../components/forms/LineListField";
import { MoneyField } from "../../components/forms/MoneyField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useCloseSavedForm } from "../../components/forms/useCloseSavedForm";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import type { ScreenProps } from "../../routes/navigation";
import { useEditablePlan, useSavePlan } from "../../services/membershipPlans";
import { useToday } from "../../services/useToday";

function PlanForm({ plan, title }: { plan?: MembershipPlan; title: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const savePlan = useSavePlan(plan);
  const form = useSchemaForm({
    schema: planInputSchema,
    defaultValues: plan ?? { name: "", validFrom: today, benefits: [], active: true },
    onSubmit: (input) => savePlan.mutateAsync(input),
    onSuccess: useCloseSavedForm(),
  });
  return (
    <FormScreen form={form} title={title} submitLabel={t("common.save")}>
      <TextField form={form} name="name" label={t("admin.name")} />
      <MoneyField form={form} name="price" label={t("admin.plans.price")} />
      <DateField form={form} name="validFrom" label={t("admin.firstDay")} />
      <DateField
        form={form}
        name="validTo"
        label={t("admin.lastDay")}
        hint={plan && t("admin.plans.periodHint")}
      />
      <LineListField
        form={form}
        name="benefits"
        label={t("admin.plans.benefits")}
        hint={t("admin.plans.benefitsHint")}
      />
      <SwitchField form={form} name="active" label={t("admin.plans.active")} />
    </FormScreen>
  );
}

export function NewPlanScreen(): ReactElement {
  const { t } = useTranslation();
  return <PlanForm title={t("admin.plans.newTitle")} />;
}

export function EditPlanScreen({ route }: ScreenProps<"EditPlan">): ReactElement {
  const { t } = useTranslation();
  const query = useEditablePlan(route.params.planId);
  const title = t("admin.plans.editTitle");
  return (
    <FormLoader query={query} title={title}>
      {(plan) => <PlanForm plan={plan} title={title} />}
    </FormLoader>
  );
}
