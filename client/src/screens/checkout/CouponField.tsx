import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FieldFrame } from "../../components/forms/FieldFrame";
import { TextField } from "../../components/forms/TextField";
import { Icon } from "../../components/graphics/Icon";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import type { CouponForm } from "./useCouponForm";

interface CouponFieldProps {
  form: CouponForm;
  appliedCode: string | null;
  onRemove: () => Promise<void>;
}

export function CouponField({ form, appliedCode, onRemove }: CouponFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t("tickets.checkout.coupon");
  if (appliedCode) {
    return (
      <FieldFrame label={label}>
        <ListGroup>
          <ListRow
            title={appliedCode}
            leading={<Icon name="sell" tone="success" />}
            trailing={
              <Button label={t("common.remove")} variant="text" size="small" onPress={onRemove} />
            }
          />
        </ListGroup>
      </FieldFrame>
    );
  }
  return (
    <TextField
      form={form}
      name="couponCode"
      label={label}
      placeholder={t("tickets.checkout.couponPlaceholder")}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => void form.submitForm()}
      trailing={
        <Button
          label={t("tickets.checkout.applyCoupon")}
          variant="text"
          size="small"
          onPress={form.submitForm}
        />
      }
    />
  );
}
