import { useTranslation } from "@luxkontor/i18n";
import { Heading, IconButton, Text, XStack, YStack } from "@luxkontor/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";

import type { ScreenProps } from "../../../navigation/routes";
import { useProject } from "../../projects/hooks/useProjects";
import { Scanner } from "../components/Scanner";

export function ProjectScanScreen({ navigation, route }: ScreenProps<"ProjectScan">) {
  const { t } = useTranslation();
  const { projectId, room } = route.params;
  const projectName = useProject(projectId).data?.content.name ?? t("common.scanTab");
  const header = (
    <XStack paddingRight={20} borderRadius="pill" backgroundColor="scrim">
      <IconButton icon={ChevronLeft} label={t("common.back")} onPress={() => navigation.goBack()} />
      <YStack flexShrink={1}>
        <Heading variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {projectName}
        </Heading>
        {room ? (
          <Text variant="caption" color="text" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {room}
          </Text>
        ) : null}
      </YStack>
    </XStack>
  );
  return <Scanner header={header} isBatchMode target={{ projectId, room }} />;
}
