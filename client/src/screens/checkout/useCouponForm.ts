import { createTextSchema } from "@foyer/contract/core/fields";
import * as z from "zod";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import type { SchemaForm } from "../../components/forms/useSchemaForm";

const couponFormSchema = z.object({ couponCode: createTextSchema({ min: 0, max: 100 }) });

export type CouponForm = SchemaForm<z.input<typeof couponFormSchema>>;

export function useCouponForm(changeCoupon: (couponCode: string) => Promise<void>): CouponForm {
  const form: CouponForm = useSchemaForm({
    schema: couponFormSchema,
    defaultValues: { couponCode: "" },
    onSubmit: ({ couponCode }) => changeCoupon(couponCode),
    onSuccess: () => form.clearForm(),
    isGuarded: false,
  });
  return form;
}
