import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import type { IconName } from "../graphics/Icon";
import { Screen } from "../layout/Screen";
import type { ScreenProps } from "../layout/Screen";
import { SubmitBar } from "./SubmitBar";
import type { SchemaForm } from "./useSchemaForm";

interface FormScreenProps<Values extends FieldValues> extends Pick<
  ScreenProps,
  "title" | "header" | "actions" | "onBack" | "children"
> {
  form: SchemaForm<Values>;
  submitLabel: string;
  submitIcon?: IconName;
  isDestructive?: boolean;
}

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  submitIcon,
  isDestructive,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  return (
    <Screen
      {...screenProps}
      footer={
        <SubmitBar
          form={form}
          label={submitLabel}
          icon={submitIcon}
          isDestructive={isDestructive}
        />
      }
    >
      <View className="gap-4 pt-1">{children}</View>
    </Screen>
  );
}
