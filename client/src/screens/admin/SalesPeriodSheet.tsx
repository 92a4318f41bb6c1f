import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "../../components/forms/DateField";
import { FormSheet } from "../../components/forms/FormSheet";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { salesPeriodSchema } from "../../services/salesPeriods";
import type { SalesPeriod } from "../../services/salesPeriods";

interface SalesPeriodSheetProps {
  period: SalesPeriod;
  onApply: (period: SalesPeriod) => void;
  onClose: () => void;
}

export function SalesPeriodSheet({
  period,
  onApply,
  onClose,
}: SalesPeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: salesPeriodSchema,
    defaultValues: period,
    onSubmit: onApply,
    onSuccess: onClose,
    isGuarded: false,
  });
  return (
    <FormSheet
      form={form}
      isOpen
      onClose={onClose}
      title={t("admin.sales.period")}
      submitLabel={t("admin.sales.applyPeriod")}
    >
      <DateField form={form} name="firstDate" label={t("admin.firstDay")} />
      <DateField form={form} name="lastDate" label={t("admin.lastDay")} />
    </FormSheet>
  );
}
