import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOverlays } from "../overlays/useOverlays";

/** Returns the usual `onSuccess` of a form screen: it confirms the save and goes back. */
export function useCloseSavedForm(): () => void {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const navigation = useNavigation();
  return () => {
    showToast(t("common.saved"));
    navigation.goBack();
  };
}
