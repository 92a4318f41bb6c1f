import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListGroup } from "../lists/ListGroup";
import { ListRow } from "../lists/ListRow";
import { dismissDialog } from "./overlayStore";
import { SheetPanel } from "./SheetPanel";
import type { ActionMenuOptions } from "./useOverlays";

export function ActionMenu({ title, actions }: ActionMenuOptions): ReactElement {
  const { t } = useTranslation();
  const heading = title ?? t("common.options");
  return (
    <View role="dialog" aria-modal aria-label={heading} className="absolute inset-0">
      <SheetPanel title={heading} onClose={dismissDialog}>
        <ListGroup>
          {actions.map(({ label, icon, isDestructive, onPress }, index) => (
            <ListRow
              key={index}
              title={label}
              icon={icon}
              isDestructive={isDestructive}
              hasChevron={false}
              onPress={() => {
                dismissDialog();
                return onPress();
              }}
            />
          ))}
        </ListGroup>
      </SheetPanel>
    </View>
  );
}
