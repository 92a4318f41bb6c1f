import type { ReactElement } from "react";
import type { IconName } from "../../components/graphics/Icon";
import { ListRow } from "../../components/lists/ListRow";
import { useOverlays } from "../../components/overlays/useOverlays";

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PreferenceRow<Value>({
  icon,
  title,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactElement {
  const { openActionMenu } = useOverlays();
  const selectedOption = options.find((option) => option.value === value);

  function openOptions(): void {
    openActionMenu({
      title,
      actions: options.map((option) => ({
        label: option.label,
        icon: option === selectedOption ? "radio-button-checked" : "radio-button-unchecked",
        onPress: () => onChange(option.value),
      })),
    });
  }

  return <ListRow icon={icon} title={title} value={selectedOption?.label} onPress={openOptions} />;
}
