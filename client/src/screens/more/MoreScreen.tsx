import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useHasRole } from "../../providers/session";
import { useAppNavigation } from "../../routes/navigation";
import type { MoreScreenProps } from "../../routes/navigation";
import { useProfileQuery } from "../../services/profile";
import { useOpenReportCount } from "../../services/reports";
import { useUsableTicketCount } from "../../services/usableTicketCount";
import { useCardSummary } from "../card/useCardSummary";
import { ProfileCard } from "./ProfileCard";

function BoardGroup(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const reportCount = useOpenReportCount().data?.count;
  return (
    <ListGroup title={t("navigation.more.board")}>
      <ListRow
        icon="qr-code-scanner"
        title={t("navigation.more.scanner")}
        onPress={() => navigate("Scanner")}
      />
      <ListRow
        icon="dashboard"
        title={t("navigation.console.title")}
        value={reportCount ? t("navigation.more.reportCount", { count: reportCount }) : undefined}
        onPress={() => navigate("Console")}
      />
    </ListGroup>
  );
}

export function MoreScreen({ navigation }: MoreScreenProps<"MoreMenu">): ReactElement {
  const { t } = useTranslation();
  const { navigate } = navigation;
  const isStaff = useHasRole("staff");
  const { refetch } = useProfileQuery();
  const cardSummary = useCardSummary();
  const ticketCount = useUsableTicketCount();

  return (
    <Screen title={t("navigation.tabs.More")} header="large" onRefresh={refetch}>
      <ProfileCard onPress={() => navigate("EditProfile")} />
      <ListGroup>
        <ListRow
          icon="badge"
          title={t("navigation.more.card")}
          value={cardSummary}
          onPress={() => navigate("Card")}
        />
        <ListRow
          icon="account-balance-wallet"
          title={t("navigation.more.wallet")}
          value={ticketCount ? t("navigation.more.ticketCount", { count: ticketCount }) : undefined}
          onPress={() => navigate("Wallet")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="play-circle"
          title={t("navigation.more.media")}
          onPress={() => navigate("Media")}
        />
        <ListRow icon="explore" title={t("navigation.more.hub")} onPress={() => navigate("Hub")} />
      </ListGroup>
      {isStaff && <BoardGroup />}
      <ListGroup>
        <ListRow
          icon="settings"
          title={t("navigation.more.settings")}
          onPress={() => navigate("Settings")}
        />
      </ListGroup>
    </Screen>
  );
}
