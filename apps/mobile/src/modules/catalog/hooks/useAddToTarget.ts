import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import type { UseMutationResult } from "@tanstack/react-query";

import type { RootStackParamList } from "../../../navigation/routes";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import { addProjectItems, type ProjectAddition } from "../../projects/data/addProjectItems";

const SELECTION_ROUTE_NAMES: (keyof RootStackParamList)[] = ["Product", "ProductSearch", "ProjectScan"];

/** Adds lines to the project from which the user came, and returns to it. */
export function useAddToTarget(): UseMutationResult<string, Error, ProjectAddition> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return useDataMutation(addProjectItems, {
    onSuccess(_, { lines }) {
      haptics.playFeedback("success");
      showToast({ message: t("projects.linesAdded", { count: lines.length }) });
      // A tablet shows the project in a tab, so the stack does not always hold a Project route to pop to.
      const routesFromTop = [...navigation.getState().routes].reverse();
      navigation.pop(routesFromTop.findIndex((route) => !SELECTION_ROUTE_NAMES.includes(route.name)));
    },
  });
}
