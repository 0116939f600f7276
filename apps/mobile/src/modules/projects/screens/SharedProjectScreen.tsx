import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState } from "@luxkontor/ui";
import Unlink from "lucide-react-native/icons/unlink";

import { QueryFallback } from "../../../components/QueryFallback";
import type { ScreenProps } from "../../../navigation/routes";
import { SharedProjectDetail } from "../components/SharedProjectDetail";
import { useSharedProject } from "../hooks/useSharedProject";

export function SharedProjectScreen({ navigation, route }: ScreenProps<"SharedProject">) {
  const { t } = useTranslation();
  const projectQuery = useSharedProject(route.params.token);

  if (projectQuery.data === undefined) return <QueryFallback query={projectQuery} />;
  if (projectQuery.data) return <SharedProjectDetail project={projectQuery.data} />;
  return (
    <EmptyState icon={Unlink} title={t("projects.linkInvalidTitle")} message={t("projects.linkInvalidMessage")}>
      <Button variant="secondary" label={t("common.back")} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
