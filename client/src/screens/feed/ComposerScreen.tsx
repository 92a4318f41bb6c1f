import { MAX_POST_IMAGES } from "@foyer/contract/posts";
import type { PostKind } from "@foyer/contract/posts";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { DiscardDraftButton } from "../../components/forms/DiscardDraftButton";
import { FormScreen } from "../../components/forms/FormScreen";
import { ImageListField } from "../../components/forms/ImageListField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useCurrentUser, useHasRole } from "../../providers/session";
import type { ScreenProps } from "../../routes/navigation";
import { useAssociations } from "../../services/associations";
import { PollFields } from "./PollFields";
import { useComposerForm } from "./useComposerForm";

export function ComposerScreen({ navigation }: ScreenProps<"Composer">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const user = useCurrentUser();
  const isStaff = useHasRole("staff");
  const { data: associations = [] } = useAssociations();
  const form = useComposerForm(isStaff ? null : (user.associationIds[0] ?? null), () => {
    showToast(t("feed.composer.published"));
    navigation.goBack();
  });
  const kind = useWatch({ control: form.control, name: "kind" });

  const kinds: PostKind[] = isStaff ? ["post", "poll", "announcement"] : ["post", "poll"];
  const associationOptions = associations
    .filter(({ id }) => isStaff || user.associationIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const ownNameOptions = isStaff ? [{ value: null, label: user.displayName }] : [];

  return (
    <FormScreen
      form={form}
      header="close"
      title={t("feed.composer.title")}
      submitLabel={t("feed.composer.publish")}
      actions={<DiscardDraftButton draftName="post" />}
    >
      <SegmentedControl
        options={kinds.map((value) => ({ value, label: t(`feed.composer.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue("kind", value)}
      />
      <TextField
        form={form}
        name="text"
        isMultiline
        label={t(kind === "poll" ? "feed.composer.question" : "feed.composer.text")}
        hint={kind === "announcement" ? t("feed.composer.announcementHint") : undefined}
      />
      {kind === "poll" && <PollFields form={form} />}
      <ImageListField
        form={form}
        name="imageFileIds"
        label={t("feed.composer.pictures")}
        maxCount={MAX_POST_IMAGES}
      />
      {associationOptions.length > 0 && (
        <ChoiceField
          form={form}
          name="associationId"
          label={t("feed.composer.author")}
          options={[...ownNameOptions, ...associationOptions]}
        />
      )}
      {isStaff && <SwitchField form={form} name="pinned" label={t("feed.pin")} />}
    </FormScreen>
  );
}
