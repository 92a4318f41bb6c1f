import { useState } from "react";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { FieldError } from "../forms/FieldError";
import { Text } from "../text/Text";
import { InputFrame } from "./InputFrame";

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => unknown;
  length?: number;
  error?: string | null;
}

/** Takes the code out of typed or pasted `text`, such as `482 913` or a whole sentence. */
function extractCode(text: string, length: number): string {
  const completeCode = text.match(/\d+/g)?.find((digits) => digits.length === length);
  return completeCode ?? text.replace(/\D/g, "").slice(0, length);
}

/** One invisible input lies over the boxes, so that paste and autofill work as in any text field. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  length = 6,
  error,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  function handleChangeText(text: string): void {
    const code = extractCode(text, length);
    onChange(code);
    if (code.length === length && code !== value) onComplete?.(code);
  }

  return (
    <View className="gap-1.5">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_unused, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              hasError={Boolean(error)}
              className="h-[60px] flex-1 justify-center"
            >
              <Text variant="headline" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </InputFrame>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS sends no touch to a view whose opacity is under 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02] web:outline-none"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
