import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useIsOnline } from "../../providers/connectivity";
import { useSchool } from "../../services/school";
import { useOpenWalletPass } from "../../services/walletPasses";

interface AddToWalletButtonProps {
  getPassUrl: () => Promise<string>;
  /** With its `.pkpass` extension. */
  fileName: string;
}

export function AddToWalletButton({
  getPassUrl,
  fileName,
}: AddToWalletButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openWalletPass = useOpenWalletPass();
  const { hasWalletPasses } = useSchool();
  if (!hasWalletPasses) return null;

  return (
    <Button
      label={t("tickets.ticket.addToWallet")}
      icon="account-balance-wallet"
      variant="secondary"
      isDisabled={!isOnline}
      onPress={async () => openWalletPass(await getPassUrl(), fileName)}
    />
  );
}
