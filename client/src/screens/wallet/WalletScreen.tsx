import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import type { ScreenProps } from "../../routes/navigation";
import { isWalletEmpty, useWallet } from "../../services/wallet";
import { OrderRow } from "../shop/OrderRow";
import { TicketRow } from "../tickets/TicketRow";
import { CouponRow } from "./CouponRow";
import { WalletGroup } from "./WalletGroup";

export function WalletScreen({ navigation }: ScreenProps<"Wallet">): ReactElement {
  const { t } = useTranslation();
  const query = useWallet();
  return (
    <Screen title={t("shop.wallet.title")} onRefresh={query.refetch}>
      <ScreenState
        query={query}
        hasTimestamp
        isEmpty={isWalletEmpty}
        empty={{
          icon: "account-balance-wallet",
          title: t("shop.wallet.empty"),
          message: t("shop.wallet.emptyHint"),
          action: {
            label: t("shop.wallet.browseEvents"),
            onPress: () => navigation.popTo("Tabs", { screen: "Events" }),
          },
        }}
      >
        {({ tickets, orders, coupons, benefits }) => (
          <>
            <WalletGroup
              title={t("shop.wallet.tickets")}
              items={tickets}
              renderRow={(ticket) => <TicketRow key={ticket.id} ticket={ticket} />}
            />
            <WalletGroup
              title={t("shop.wallet.orders")}
              items={orders}
              renderRow={(order) => <OrderRow key={order.id} order={order} />}
            />
            <WalletGroup
              title={t("shop.wallet.coupons")}
              items={coupons}
              renderRow={(coupon) => <CouponRow key={coupon.id} coupon={coupon} />}
            />
            <WalletGroup
              title={t("shop.wallet.benefits")}
              items={benefits}
              renderRow={(benefit, index) => (
                <ListRow
                  key={index}
                  icon="verified"
                  title={benefit}
                  onPress={() => navigation.navigate("Card")}
                />
              )}
            />
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
