import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { TextBox } from "../../components/controls/TextBox";
import { FieldFrame } from "../../components/forms/FieldFrame";
import type { SchemaForm } from "../../components/forms/useSchemaForm";
import { Card } from "../../components/layout/Card";
import { MarkdownView } from "../../components/markdown/MarkdownView";
import { Text } from "../../components/text/Text";
import type { MediaItemInput } from "../../services/mediaConsole/items";
import { UploadProgress } from "./UploadProgress";
import { useMarkdownEditor } from "./useMarkdownEditor";

const EDITOR_STYLE = { height: 260 };
const STYLE_BUTTONS = [
  { style: "heading", icon: "title" },
  { style: "bold", icon: "format-bold" },
  { style: "italic", icon: "format-italic" },
  { style: "list", icon: "format-list-bulleted" },
  { style: "quote", icon: "format-quote" },
] as const;

export function MarkdownField({ form }: { form: SchemaForm<MediaItemInput> }): ReactElement {
  const { t } = useTranslation();
  const [isPreview, setIsPreview] = useState(false);
  const { markdown, error, inputProps, imageUpload, applyStyle } = useMarkdownEditor(form);
  const label = t("mediaConsole.bodyLabels.article");
  const modeOptions = [
    { value: false, label: t("mediaConsole.editor.write") },
    { value: true, label: t("mediaConsole.editor.preview") },
  ];

  return (
    <FieldFrame
      label={label}
      hint={isPreview ? undefined : t("mediaConsole.bodyHints.article")}
      error={error}
    >
      <SegmentedControl options={modeOptions} value={isPreview} onChange={setIsPreview} />
      {isPreview ? (
        <Card>
          {markdown.trim() ? (
            <MarkdownView markdown={markdown} />
          ) : (
            <Text tone="muted">{t("mediaConsole.editor.emptyPreview")}</Text>
          )}
        </Card>
      ) : (
        <>
          <View className="flex-row justify-between">
            {STYLE_BUTTONS.map(({ style, icon }) => (
              <IconButton
                key={style}
                icon={icon}
                label={t(`mediaConsole.editor.styles.${style}`)}
                onPress={() => applyStyle(style)}
              />
            ))}
            <IconButton
              icon="add-photo-alternate"
              label={t("mediaConsole.editor.insertImage")}
              isDisabled={imageUpload.isUploading}
              onPress={() => imageUpload.pickImages(1)}
            />
          </View>
          <TextBox
            {...inputProps}
            label={label}
            hasError={error !== undefined}
            multiline
            style={EDITOR_STYLE}
          />
        </>
      )}
      {imageUpload.isUploading && <UploadProgress upload={imageUpload} />}
    </FieldFrame>
  );
}
