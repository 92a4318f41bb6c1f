import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "../../components/buttons/Touchable";
import { Icon } from "../../components/graphics/Icon";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useMediaControls } from "../../providers/mediaContext";
import { usePlayback } from "../../services/media/playerState";
import { useServerTime } from "../../services/serverClock";

const TIMER_MINUTES = [5, 15, 30, 45, 60];

function Countdown({ deadlineMs }: { deadlineMs: number }): ReactElement | null {
  const { formatCountdown } = useFormatters();
  const remainingSec = Math.round((deadlineMs - useServerTime()) / 1000);
  return remainingSec > 0 ? (
    <Text variant="captionStrong" tone="accent">
      {formatCountdown(remainingSec)}
    </Text>
  ) : null;
}

export function SleepTimerButton(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { openActionMenu } = useOverlays();
  const { player } = useMediaControls();
  const deadlineMs = usePlayback((playback) => playback.sleepDeadlineMs);

  function openMenu(): void {
    const choices = deadlineMs === null ? TIMER_MINUTES : [...TIMER_MINUTES, null];
    openActionMenu({
      title: t("media.player.sleepTimer"),
      actions: choices.map((minutes) => ({
        label: minutes === null ? t("media.player.sleepTimerOff") : formatDuration(minutes * 60),
        icon: minutes === null ? "timer-off" : "timer",
        onPress: () => player.setSleepTimer(minutes),
      })),
    });
  }

  return (
    <Touchable
      aria-label={t("media.player.sleepTimer")}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1"
      onPress={openMenu}
    >
      <Icon name="bedtime" tone={deadlineMs === null ? "muted" : "accent"} />
      {deadlineMs !== null && <Countdown key={deadlineMs} deadlineMs={deadlineMs} />}
    </Touchable>
  );
}
