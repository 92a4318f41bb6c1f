import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { TextBoxProps } from "../../components/controls/TextBox";
import { useField } from "../../components/forms/useField";
import { useImageUpload } from "../../components/forms/useImageUpload";
import type { ImageUpload } from "../../components/forms/useImageUpload";
import type { SchemaForm } from "../../components/forms/useSchemaForm";
import type { MediaItemInput } from "../../services/mediaConsole/items";
import {
  applyMarkdownStyle,
  collapseImageUrls,
  expandImageAliases,
  insertImageAlias,
  listSignedUrls,
} from "../../services/mediaConsole/markdownEditing";
import type {
  EditorState,
  MarkdownStyle,
  TextSelection,
} from "../../services/mediaConsole/markdownEditing";

interface MarkdownEditor {
  markdown: string;
  error: string | undefined;
  inputProps: Omit<TextBoxProps, "label">;
  imageUpload: ImageUpload;
  applyStyle: (style: MarkdownStyle) => void;
}

/** The form's `body` holds signed URLs, and the input shows a short alias in place of each. */
export function useMarkdownEditor(form: SchemaForm<MediaItemInput>): MarkdownEditor {
  const { value, setValue, error, registerInput } = useField<MediaItemInput, string>(form, "body");
  const markdown = value ?? "";
  const [imageUrls, setImageUrls] = useState(() => listSignedUrls(markdown));
  // Set only until the input reports back: an always-controlled selection makes the cursor jump.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  const selectionRef = useRef<TextSelection>({ start: Infinity, end: Infinity });
  const inputRef = useRef<TextInput>(null);

  /** Reads the form, because the text can change while an image uploads. */
  function readState(): EditorState {
    const text = collapseImageUrls(form.getValues("body") ?? "", imageUrls);
    const { start, end } = selectionRef.current;
    return {
      text,
      selection: { start: Math.min(start, text.length), end: Math.min(end, text.length) },
    };
  }

  function writeState({ text, selection }: EditorState, urls: string[]): void {
    setImageUrls(urls);
    setValue(expandImageAliases(text, urls));
    setRequestedSelection(selection);
    selectionRef.current = selection;
  }

  const imageUpload = useImageUpload(form, ({ url }) => {
    writeState(insertImageAlias(readState(), imageUrls.length + 1), [...imageUrls, url]);
  });

  return {
    markdown,
    error: error ?? imageUpload.uploadError,
    imageUpload,
    applyStyle(style) {
      writeState(applyMarkdownStyle(readState(), style), imageUrls);
      inputRef.current?.focus();
    },
    inputProps: {
      value: collapseImageUrls(markdown, imageUrls),
      selection: requestedSelection,
      ref(input) {
        inputRef.current = input;
        registerInput(input);
      },
      onChangeText(text) {
        setRequestedSelection(undefined);
        setValue(expandImageAliases(text, imageUrls));
      },
      onSelectionChange({ nativeEvent }) {
        setRequestedSelection(undefined);
        selectionRef.current = nativeEvent.selection;
      },
    },
  };
}
