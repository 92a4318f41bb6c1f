import { useState } from "react";
import type { ReactElement, ReactNode, Ref } from "react";
import { TextInput, View } from "react-native";
import type { TextInputProps } from "react-native";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { InputFrame } from "./InputFrame";

export interface TextBoxProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {leading ? <View className="-mr-1.5 pl-3">{leading}</View> : null}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        className={`min-w-0 flex-1 px-3 py-3 web:outline-none ${inputProps.multiline ? "max-h-72 min-h-32 web:[field-sizing:content]" : "min-h-12"}`}
        style={[{ fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.text }, style]}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}
