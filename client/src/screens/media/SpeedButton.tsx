import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "../../components/buttons/Touchable";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useMediaControls } from "../../providers/mediaContext";
import { usePlayerSelection } from "../../services/media/playerState";

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

export function SpeedButton(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { openActionMenu } = useOverlays();
  const { player } = useMediaControls();
  const currentRate = usePlayerSelection((selection) => selection.rate);
  const formatRate = (rate: number): string => `${formatNumber(rate)}×`;

  function openMenu(): void {
    openActionMenu({
      title: t("media.player.speed"),
      actions: PLAYBACK_RATES.map((rate) => ({
        label: formatRate(rate),
        icon: rate === currentRate ? "radio-button-checked" : "radio-button-unchecked",
        onPress: () => player.setRate(rate),
      })),
    });
  }

  return (
    <Touchable
      aria-label={`${t("media.player.speed")} ${formatRate(currentRate)}`}
      className="min-h-11 min-w-11 items-center justify-center"
      onPress={openMenu}
    >
      <Text variant="label" tone={currentRate === 1 ? "muted" : "accent"}>
        {formatRate(currentRate)}
      </Text>
    </Touchable>
  );
}
