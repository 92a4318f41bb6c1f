import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { useAppNavigation } from "../../routes/navigation";
import { useFailingRefunds } from "../../services/eventConsole";

/** Shown only while the gateway keeps refusing a refund. */
export function FailingRefundsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data } = useFailingRefunds();
  if (!data?.pages[0]?.items.length) return null;
  return (
    <Banner
      tone="danger"
      title={t("eventConsole.failingRefunds.alert")}
      message={t("eventConsole.failingRefunds.alertHint")}
      action={{
        label: t("eventConsole.failingRefunds.review"),
        onPress: () => navigation.navigate("FailingRefunds"),
      }}
    />
  );
}
