import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../graphics/Icon";
import { TextBox } from "./TextBox";

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  onSearch: (query: string) => void;
  initialValue?: string;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  onSearch,
  initialValue = "",
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const query = text.trim();
  const reportedQuery = useRef(query);
  const reportQuery = useEffectEvent(() => {
    reportedQuery.current = query;
    onSearch(query);
  });

  useEffect(() => {
    if (query === reportedQuery.current) return;
    const timer = setTimeout(() => reportQuery(), query === "" ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <TextBox
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" size={22} tone="muted" />}
      trailing={
        text !== "" && (
          <IconButton
            icon="cancel"
            tone="muted"
            label={t("common.clear")}
            onPress={() => setText("")}
          />
        )
      }
    />
  );
}
