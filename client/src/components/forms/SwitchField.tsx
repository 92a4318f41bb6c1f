import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Switch } from "../controls/Switch";
import { Card } from "../layout/Card";
import { ListRow } from "../lists/ListRow";
import { FieldError } from "./FieldError";
import { useField } from "./useField";
import type { FieldProps } from "./useField";

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, setValue, error } = useField<Values, boolean>(form, name);
  return (
    <View className="gap-1.5">
      <Card isPadded={false}>
        <ListRow
          title={label}
          subtitle={hint}
          trailing={<Switch label={label} value={value ?? false} onChange={setValue} />}
        />
      </Card>
      <FieldError message={error} />
    </View>
  );
}
