import { deleteAccountSchema } from "@foyer/contract/account";
import type { DeletionLosses } from "@foyer/contract/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { QueryFallback } from "../../components/feedback/QueryFallback";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { deleteAccount, useDeletionLosses } from "../../services/account";

function LossList({ tickets, orders, membershipValidTo }: DeletionLosses): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime, formatFullDate, formatPrice } = useFormatters();
  if (tickets.length === 0 && orders.length === 0 && !membershipValidTo) return null;
  return (
    <ListGroup title={t("account.deletion.losses")}>
      {tickets.map(({ id, eventTitle, startsAt }) => (
        <ListRow
          key={id}
          icon="confirmation-number"
          title={eventTitle}
          subtitle={t("account.deletion.ticket", { date: formatDateTime(startsAt) })}
        />
      ))}
      {orders.map(({ id, number, total }) => (
        <ListRow
          key={id}
          icon="shopping-bag"
          title={t("account.deletion.order", { number })}
          subtitle={t("account.deletion.uncollected", { total: formatPrice(total) })}
        />
      ))}
      {membershipValidTo ? (
        <ListRow
          icon="badge"
          title={t("account.deletion.membership")}
          subtitle={t("account.deletion.validTo", { date: formatFullDate(membershipValidTo) })}
        />
      ) : null}
    </ListGroup>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const lossesQuery = useDeletionLosses();
  const title = t("account.deletion.title");
  const form = useSchemaForm({
    schema: deleteAccountSchema,
    defaultValues: { confirmation: "" },
    onSubmit: deleteAccount,
    onSuccess: () => showToast(t("account.deletion.done")),
    isGuarded: false,
  });

  if (!lossesQuery.data) {
    return (
      <Screen title={title}>
        <QueryFallback query={lossesQuery} />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={title} submitLabel={t("account.deletion.submit")} isDestructive>
      <Banner
        tone="danger"
        title={t("account.deletion.warning")}
        message={t("account.deletion.removed")}
      />
      <LossList {...lossesQuery.data} />
      <Text tone="muted">{t("account.deletion.kept")}</Text>
      <TextField
        form={form}
        name="confirmation"
        label={t("account.deletion.confirmation")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
