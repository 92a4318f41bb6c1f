import { createEventSchema } from "@foyer/contract/events";
import type { EventInput, UnionEvent } from "@foyer/contract/events";
import { startOfMinute } from "date-fns/startOfMinute";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FormLoader } from "../../components/forms/FormLoader";
import { FormScreen } from "../../components/forms/FormScreen";
import { ImageField } from "../../components/forms/ImageField";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useAppNavigation } from "../../routes/navigation";
import type { ScreenProps } from "../../routes/navigation";
import { useEditableEvent, useSaveEvent } from "../../services/eventConsole";
import { getServerTime } from "../../services/serverClock";

function getDefaultValues(event?: UnionEvent): Partial<EventInput> {
  if (event) return { ...event, status: undefined };
  return {
    title: "",
    description: "",
    place: "",
    salesOpenAt: startOfMinute(getServerTime()).toISOString(),
    maxTicketsPerUser: 1,
    membersOnly: false,
  };
}

function EventForm({ event }: { event?: UnionEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const saveMutation = useSaveEvent(event);
  const form = useSchemaForm({
    schema: createEventSchema,
    defaultValues: getDefaultValues(event),
    onSubmit: (values) => saveMutation.mutateAsync(values),
    onSuccess: ({ id }) => {
      showToast(t("common.saved"));
      if (event) navigation.goBack();
      else navigation.replace("EventDashboard", { eventId: id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(event ? "eventConsole.form.editTitle" : "eventConsole.form.createTitle")}
      submitLabel={t(event ? "common.save" : "eventConsole.form.saveDraft")}
    >
      <ImageField
        form={form}
        name="coverFileId"
        label={t("eventConsole.form.cover")}
        initialUrl={event?.coverUrl}
        shape="wide"
      />
      <TextField form={form} name="title" label={t("eventConsole.form.title")} />
      <TextField
        form={form}
        name="description"
        label={t("eventConsole.form.description")}
        isMultiline
      />
      <SectionTitle title={t("eventConsole.form.scheduleSection")} />
      <DateTimeField form={form} name="startsAt" label={t("eventConsole.form.startsAt")} />
      <DateTimeField form={form} name="endsAt" label={t("eventConsole.form.endsAt")} />
      <TextField
        form={form}
        name="place"
        label={t("eventConsole.form.place")}
        hint={event?.soldCount ? t("eventConsole.form.changeHint") : undefined}
      />
      <SectionTitle title={t("eventConsole.form.ticketSection")} />
      <IntegerField form={form} name="capacity" label={t("eventConsole.form.capacity")} />
      <MoneyField
        form={form}
        name="priceRegular"
        label={t("eventConsole.form.priceRegular")}
        hint={t("eventConsole.form.priceHint")}
      />
      <MoneyField form={form} name="priceMember" label={t("eventConsole.form.priceMember")} />
      <DateTimeField form={form} name="salesOpenAt" label={t("eventConsole.form.salesOpenAt")} />
      <DateTimeField form={form} name="salesCloseAt" label={t("eventConsole.form.salesCloseAt")} />
      <IntegerField
        form={form}
        name="maxTicketsPerUser"
        label={t("eventConsole.form.maxTicketsPerUser")}
      />
      <SwitchField form={form} name="membersOnly" label={t("eventConsole.form.membersOnly")} />
    </FormScreen>
  );
}

function ExistingEventForm({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader query={useEditableEvent(eventId)} title={t("eventConsole.form.editTitle")}>
      {(event) => <EventForm event={event} />}
    </FormLoader>
  );
}

export function EventFormScreen({ route }: ScreenProps<"EventForm">): ReactElement {
  const eventId = route.params?.eventId;
  return eventId ? <ExistingEventForm eventId={eventId} /> : <EventForm />;
}
