import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";

export function HiddenBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" icon="visibility-off" title={t("hub.hiddenTitle")} message={message} />
  );
}
