import { productCategorySchema, productInputSchema } from "@foyer/contract/products";
import type { Product } from "@foyer/contract/products";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { FormLoader } from "../../components/forms/FormLoader";
import { FormScreen } from "../../components/forms/FormScreen";
import { ImageField } from "../../components/forms/ImageField";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useCloseSavedForm } from "../../components/forms/useCloseSavedForm";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import type { ScreenProps } from "../../routes/navigation";
import { useEditableProduct, useSaveProduct } from "../../services/products";

function ProductForm({ product, title }: { product?: Product; title: string }): ReactElement {
  const { t } = useTranslation();
  const saveProduct = useSaveProduct(product);
  const form = useSchemaForm({
    schema: productInputSchema,
    defaultValues: product ?? { name: "", category: "snack", active: true },
    onSubmit: (input) => saveProduct.mutateAsync(input),
    onSuccess: useCloseSavedForm(),
  });
  const categoryOptions = productCategorySchema.options.map((value) => ({
    value,
    label: t(`shop.categories.${value}`),
  }));

  return (
    <FormScreen form={form} title={title} submitLabel={t("common.save")}>
      <TextField form={form} name="name" label={t("shop.products.name")} />
      <ChoiceField
        form={form}
        name="category"
        label={t("shop.products.category")}
        options={categoryOptions}
      />
      <MoneyField form={form} name="priceRegular" label={t("shop.products.priceRegular")} />
      <MoneyField form={form} name="priceMember" label={t("shop.products.priceMember")} />
      <IntegerField
        form={form}
        name="stock"
        label={t("shop.products.stock")}
        hint={product && t("shop.products.stockHint")}
      />
      <ImageField
        form={form}
        name="imageFileId"
        label={t("shop.products.image")}
        shape="square"
        initialUrl={product?.imageUrl}
      />
      <SwitchField
        form={form}
        name="active"
        label={t("shop.products.active")}
        hint={t("shop.products.activeHint")}
      />
    </FormScreen>
  );
}

export function NewProductScreen(): ReactElement {
  const { t } = useTranslation();
  return <ProductForm title={t("shop.products.newTitle")} />;
}

export function EditProductScreen({ route }: ScreenProps<"EditProduct">): ReactElement {
  const { t } = useTranslation();
  const query = useEditableProduct(route.params.productId);
  const title = t("shop.products.editTitle");
  return (
    <FormLoader query={query} title={title}>
      {(product) => <ProductForm product={product} title={title} />}
    </FormLoader>
  );
}
