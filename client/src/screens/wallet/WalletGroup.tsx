import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ListGroup } from "../../components/lists/ListGroup";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

interface WalletGroupProps<Item> {
  title: string;
  items: Item[];
  renderRow: (item: Item, index: number) => ReactElement;
}

/** Starts short, so that a long history does not push the next groups off the screen. */
export function WalletGroup<Item>({
  title,
  items,
  renderRow,
}: WalletGroupProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <ListGroup title={title}>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          variant="text"
          label={t("shop.wallet.showMore")}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </ListGroup>
  );
}
