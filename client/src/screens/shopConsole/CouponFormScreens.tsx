import { couponInputSchema, couponKindSchema, couponScopeSchema } from "@foyer/contract/coupons";
import type { Coupon } from "@foyer/contract/coupons";
import { useEffect } from "react";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FormLoader } from "../../components/forms/FormLoader";
import { FormScreen } from "../../components/forms/FormScreen";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useCloseSavedForm } from "../../components/forms/useCloseSavedForm";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import type { ScreenProps } from "../../routes/navigation";
import { useEditableCoupon, useSaveCoupon } from "../../services/coupons";
import { useAllHubEntries } from "../../services/hubEntries";

function CouponForm({ coupon, title }: { coupon?: Coupon; title: string }): ReactElement {
  const { t } = useTranslation();
  const { data: partners = [] } = useAllHubEntries("partner");
  const saveCoupon = useSaveCoupon(coupon);
  const form = useSchemaForm({
    schema: couponInputSchema,
    defaultValues: coupon ?? {
      code: "",
      kind: "percent",
      scope: "shop",
      membersOnly: false,
      isListed: false,
    },
    onSubmit: (input) => saveCoupon.mutateAsync(input),
    onSuccess: useCloseSavedForm(),
  });
  const { control, subscribe, setValue } = form;
  const kind = useWatch({ control, name: "kind" });
  const kindOptions = couponKindSchema.options.map((value) => ({
    value,
    label: t(`shop.coupons.kinds.${value}`),
  }));
  const scopeOptions = couponScopeSchema.options.map((value) => ({
    value,
    label: t(`shop.coupons.scopes.${value}`),
  }));
  const partnerOptions = [
    { value: null, label: t("shop.coupons.noPartner") },
    ...partners.map((partner) => ({ value: partner.id, label: partner.title })),
  ];

  // Otherwise an amount of 100 cents would turn into 100%.
  useEffect(
    () =>
      subscribe({
        name: "kind",
        formState: { values: true },
        callback: ({ name }) => name === "kind" && setValue("value", NaN),
      }),
    [subscribe, setValue],
  );

  return (
    <FormScreen form={form} title={title} submitLabel={t("common.save")}>
      <TextField
        form={form}
        name="code"
        label={t("shop.coupons.code")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField form={form} name="kind" label={t("shop.coupons.kind")} options={kindOptions} />
      {kind === "percent" ? (
        <IntegerField form={form} name="value" label={t("shop.coupons.percentValue")} />
      ) : (
        <MoneyField form={form} name="value" label={t("shop.coupons.amountValue")} />
      )}
      <ChoiceField
        form={form}
        name="scope"
        label={t("shop.coupons.scope")}
        options={scopeOptions}
      />
      <IntegerField
        form={form}
        name="maxUses"
        label={t("shop.coupons.maxUses")}
        hint={t("shop.coupons.maxUsesHint")}
      />
      <DateTimeField form={form} name="expiresAt" label={t("shop.coupon.expiresAt")} />
      {partners.length > 0 && (
        <ChoiceField
          form={form}
          name="partnerId"
          label={t("shop.coupon.partner")}
          options={partnerOptions}
        />
      )}
      <SwitchField form={form} name="membersOnly" label={t("shop.coupons.membersOnly")} />
      <SwitchField
        form={form}
        name="isListed"
        label={t("shop.coupons.isListed")}
        hint={t("shop.coupons.isListedHint")}
      />
    </FormScreen>
  );
}

export function NewCouponScreen(): ReactElement {
  const { t } = useTranslation();
  return <CouponForm title={t("shop.coupons.newTitle")} />;
}

export function EditCouponScreen({ route }: ScreenProps<"EditCoupon">): ReactElement {
  const { t } = useTranslation();
  const query = useEditableCoupon(route.params.couponId);
  const title = t("shop.coupons.editTitle");
  return (
    <FormLoader query={query} title={title}>
      {(coupon) => <CouponForm coupon={coupon} title={title} />}
    </FormLoader>
  );
}
