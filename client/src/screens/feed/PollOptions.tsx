import { isPollClosed } from "@foyer/contract/posts";
import type { Post } from "@foyer/contract/posts";
import { useEffect } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Icon } from "../../components/graphics/Icon";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useIsOnline } from "../../providers/connectivity";
import { refreshFeedPost, useVote } from "../../services/posts";
import { useServerTime } from "../../services/serverClock";

const CLOSE_CHECK_INTERVAL_MS = 10_000;

function PollResult({
  label,
  percentage,
  isOwnVote,
}: {
  label: string;
  percentage: number;
  isOwnVote: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-control bg-background">
      <View
        className={`absolute bottom-0 left-0 top-0 ${isOwnVote ? "bg-accent/30" : "bg-text-muted/25"}`}
        style={{ width: `${percentage}%` }}
      />
      <View className="min-h-11 flex-row items-center gap-2 px-3.5 py-2">
        <Text variant={isOwnVote ? "label" : "body"} className="flex-1">
          {label}
        </Text>
        {isOwnVote && (
          <View accessible role="img" aria-label={t("feed.poll.ownVote")}>
            <Icon name="check-circle" size={18} tone="accent" />
          </View>
        )}
        <Text variant="label">{t("feed.poll.percentage", { value: percentage })}</Text>
      </View>
    </View>
  );
}

interface PollOptionsProps {
  post: Post;
  /** Without it, releasing a long press on an option would cast the final vote. */
  onLongPress: () => void;
}

export function PollOptions({ post, onLongPress }: PollOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const vote = useVote();
  const isClosed = isPollClosed(
    post.pollClosesAt,
    new Date(useServerTime(CLOSE_CHECK_INTERVAL_MS)),
  );
  const options = post.pollOptions ?? [];
  const hasResults = options.some((option) => option.votes !== null);
  const voteCount = options.reduce((total, option) => total + (option.votes ?? 0), 0);

  useEffect(() => {
    if (isClosed && !hasResults && isOnline) void refreshFeedPost(post.id);
  }, [isClosed, hasResults, isOnline, post.id]);

  const votingHint = isOnline ? t("feed.poll.finalVote") : t("common.offline");
  const captions = [
    hasResults ? t("feed.poll.votes", { count: voteCount }) : votingHint,
    isClosed
      ? t("feed.poll.closed")
      : post.pollClosesAt && t("feed.poll.closes", { time: formatDateTime(post.pollClosesAt) }),
  ];

  return (
    <View className="gap-2">
      {options.map(({ id, label, votes }) =>
        votes === null ? (
          <Button
            key={id}
            label={label}
            variant="tonal"
            size="small"
            isDisabled={!isOnline || isClosed || vote.isPending}
            onPress={() => vote.mutateAsync({ params: { id: post.id }, body: { optionId: id } })}
            onLongPress={onLongPress}
          />
        ) : (
          <PollResult
            key={id}
            label={label}
            percentage={Math.round((100 * votes) / Math.max(voteCount, 1))}
            isOwnVote={id === post.votedOptionId}
          />
        ),
      )}
      <Text variant="caption" tone="muted">
        {captions.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
