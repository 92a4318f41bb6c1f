import type { ReactElement } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { ModalLayer } from "./ModalLayer";
import { SheetPanel } from "./SheetPanel";
import type { SheetPanelProps } from "./SheetPanel";

export function BottomSheet({
  isOpen,
  ...panelProps
}: SheetPanelProps & { isOpen: boolean }): ReactElement {
  return (
    <ModalLayer isOpen={isOpen} onClose={panelProps.onClose} label={panelProps.title}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
