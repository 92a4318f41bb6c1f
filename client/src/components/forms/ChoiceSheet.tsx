import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "../buttons/Touchable";
import { InputFrame } from "../controls/InputFrame";
import { PickerButton } from "../controls/PickerButton";
import { Icon } from "../graphics/Icon";
import { ListGroup } from "../lists/ListGroup";
import { BottomSheet } from "../overlays/BottomSheet";
import { Text } from "../text/Text";

export interface ChoiceOption {
  value: string | number | boolean | null;
  label: string;
}

interface ChoiceSheetProps {
  label: string;
  options: readonly ChoiceOption[];
  value: ChoiceOption["value"];
  hasError: boolean;
  onChange: (value: ChoiceOption["value"]) => void;
}

/** A single choice among more options than fit as chips. */
export function ChoiceSheet({
  label,
  options,
  value,
  hasError,
  onChange,
}: ChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <InputFrame hasError={hasError}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={t("common.form.choose")}
        icon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <ListGroup>
          {options.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-3"
              onPress={() => {
                onChange(option.value);
                setIsOpen(false);
              }}
            >
              <Text className="flex-1">{option.label}</Text>
              {option.value === value && <Icon name="check" tone="accent" />}
            </Touchable>
          ))}
        </ListGroup>
      </BottomSheet>
    </InputFrame>
  );
}
