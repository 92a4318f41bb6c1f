import type { Post } from "@foyer/contract/posts";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Badge } from "../../components/feedback/Badge";
import { Avatar } from "../../components/graphics/Avatar";
import { Card } from "../../components/layout/Card";
import { LinkedText } from "../../components/text/LinkedText";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { PollOptions } from "./PollOptions";
import { PostImages } from "./PostImages";

const COLLAPSED_LINE_COUNT = 8;
const MAX_UNCOLLAPSED_LENGTH = 700;
const MAX_UNCOLLAPSED_LINE_COUNT = 16;

function PostText({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  // An id and not a flag, because the list reuses this component for other posts.
  const [expandedPostId, setExpandedPostId] = useState<string | null>(null);
  const variant = post.kind === "poll" ? "heading" : "body";
  const isLong =
    post.text.length > MAX_UNCOLLAPSED_LENGTH ||
    post.text.split("\n").length > MAX_UNCOLLAPSED_LINE_COUNT;
  if (!isLong || expandedPostId === post.id)
    return <LinkedText text={post.text} variant={variant} />;
  return (
    <View>
      <Text variant={variant} numberOfLines={COLLAPSED_LINE_COUNT}>
        {post.text}
      </Text>
      <Button
        label={t("feed.readMore")}
        variant="text"
        size="small"
        onPress={() => setExpandedPostId(post.id)}
      />
    </View>
  );
}

export function PostCard({
  post,
  onOpenMenu,
}: {
  post: Post;
  onOpenMenu: (post: Post) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const name = post.associationName || post.authorName || t("feed.formerStudent");
  const openMenu = (): void => onOpenMenu(post);

  // The long press is a shortcut; assistive technology reaches the same menu through its button.
  return (
    <Pressable role="article" accessible={false} tabIndex={-1} onLongPress={openMenu}>
      <Card className="gap-3">
        <View className="-mr-2 -mt-0.5 flex-row items-center gap-3">
          <Avatar name={name} url={post.associationName ? null : post.authorPhotoUrl} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {formatRelativeTime(post.createdAt)}
            </Text>
          </View>
          <IconButton
            icon="more-horiz"
            tone="muted"
            label={t("feed.postActions", { name })}
            onPress={openMenu}
          />
        </View>
        {(post.pinned || post.kind === "announcement") && (
          <View className="flex-row flex-wrap gap-2">
            {post.kind === "announcement" && (
              <Badge label={t("feed.announcement")} icon="campaign" tone="accent" />
            )}
            {post.pinned && <Badge label={t("feed.pinned")} icon="push-pin" />}
          </View>
        )}
        {post.text !== "" && <PostText post={post} />}
        <PostImages
          urls={post.imageUrls}
          thumbnailUrls={post.thumbnailUrls}
          onLongPress={openMenu}
        />
        {post.kind === "poll" && <PollOptions post={post} onLongPress={openMenu} />}
      </Card>
    </Pressable>
  );
}
