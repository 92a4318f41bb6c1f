import { CommonActions, useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { StateMessage } from "../../components/feedback/StateMessage";
import { Screen } from "../../components/layout/Screen";
import { ValueRow } from "../../components/layout/ValueRow";
import { ListGroup } from "../../components/lists/ListGroup";
import { useFormatters } from "../../formatting/useFormatters";
import { useIsOnline } from "../../providers/connectivity";
import { useHasRole } from "../../providers/session";
import type { ScreenProps } from "../../routes/navigation";
import { useCartLines, useCartRefresh } from "../../services/cart";
import { computeCartTotal, isLineAvailable, toOrderRequest } from "../../services/cartRules";
import { CartLineRow } from "./CartLineRow";

export function CartScreen({ navigation, route }: ScreenProps<"Cart">): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const lines = useCartLines();
  const total = computeCartTotal(lines, useHasRole("member"));
  const { refetch } = useCartRefresh();
  const isCheckedOut = !useIsFocused() && lines.length === 0;

  // Back from a paid order then leads to the shop, not to an empty cart.
  useEffect(() => {
    if (!isCheckedOut) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isCheckedOut, navigation, route.key]);

  if (lines.length === 0) {
    return (
      <Screen title={t("shop.cart.title")}>
        <StateMessage
          icon="shopping-bag"
          title={t("shop.cart.empty")}
          action={{
            label: t("shop.browse"),
            onPress: () => navigation.popTo("Tabs", { screen: "Shop" }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("shop.cart.title")}
      onRefresh={refetch}
      footer={
        <>
          <ValueRow label={t("shop.total")} value={formatMoney(total)} isStrong />
          <Button
            label={t(isOnline ? "shop.cart.checkout" : "common.offline")}
            isDisabled={!isOnline || !lines.every(isLineAvailable)}
            onPress={() => navigation.navigate("Checkout", { request: toOrderRequest(lines) })}
          />
        </>
      }
    >
      <ListGroup>
        {lines.map((line) => (
          <CartLineRow key={line.product.id} line={line} />
        ))}
      </ListGroup>
    </Screen>
  );
}
