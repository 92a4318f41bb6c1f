import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import { useHasRole } from "../../providers/session";
import { useAppNavigation } from "../../routes/navigation";
import { useFeed } from "../../services/posts";
import { PendingCheckoutBanner } from "../checkout/PendingCheckoutBanner";
import { TonightBanner } from "../tickets/TonightBanner";
import { PostCard } from "./PostCard";
import { usePostMenu } from "./usePostMenu";

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPost = useHasRole("editor");
  const feed = useFeed();
  const openPostMenu = usePostMenu();
  return (
    <Screen
      title={t("feed.title")}
      header="large"
      isScrollable={false}
      floatingButton={
        canPost && (
          <FloatingButton
            label={t("feed.composer.title")}
            onPress={() => navigation.navigate("Composer")}
          />
        )
      }
    >
      <PagedList
        query={feed}
        header={
          <>
            <TonightBanner />
            <PendingCheckoutBanner />
          </>
        }
        empty={{ icon: "dynamic-feed", title: t("feed.empty"), message: t("feed.emptyHint") }}
        getItemType={(post) => `${post.kind}/${post.imageUrls.length}`}
        renderItem={(post) => <PostCard post={post} onOpenMenu={openPostMenu} />}
      />
    </Screen>
  );
}
