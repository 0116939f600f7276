import { useTranslation } from "@luxkontor/i18n";
import { Heading, Icon, IconButton, Screen, SegmentedControl, Touchable, XStack, YStack } from "@luxkontor/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share from "lucide-react-native/icons/share";
import { useLayoutEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import type { ProjectView } from "../../data/readProjectView";
import { ProjectStatusBadge } from "../ProjectStatusBadge";
import { type ProjectSheetName, ProjectSheets, type ProjectTransitions } from "../sheets/ProjectSheets";
import { SyncStateLabel } from "../SyncStateLabel";
import { DetailsTab } from "./DetailsTab";
import { HistoryTab } from "./HistoryTab";
import { ItemsTab } from "./ItemsTab";
import { ProjectFooter } from "./ProjectFooter";
import { SyncNotice } from "./SyncNotice";

const TABS = ["items", "details", "history"] as const;
const HEADER_ACTIONS_WIDTH = 104;

export interface EditorPlacement extends ProjectTransitions {
  /** A stack screen shows the title and the actions in its native header, a tablet pane above its content. */
  hasNativeHeader: boolean;
}

function HeaderActions({ onOpenSheet }: { onOpenSheet: (name: ProjectSheetName) => void }) {
  const { t } = useTranslation();
  return (
    <XStack>
      <IconButton icon={Share} label={t("common.share")} onPress={() => onOpenSheet("share")} />
      <IconButton icon={Ellipsis} label={t("projects.moreActions")} onPress={() => onOpenSheet("menu")} />
    </XStack>
  );
}

/** Truncates a long name before it reaches the two actions. */
function HeaderTitle({ children }: { children: string }) {
  const maxWidth = useWindowDimensions().width - 2 * HEADER_ACTIONS_WIDTH;
  return (
    <Heading variant="strong" numberOfLines={1} maxWidth={maxWidth} maxFontSizeMultiplier={1.3}>
      {children}
    </Heading>
  );
}

export function ProjectEditor({
  project,
  hasNativeHeader,
  ...transitions
}: EditorPlacement & { project: ProjectView }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("items");
  const [sheetName, setSheetName] = useState<ProjectSheetName | null>(null);
  const { name, status, items } = project.content;

  useLayoutEffect(() => {
    if (!hasNativeHeader) return;
    navigation.setOptions({
      title: name,
      headerTitle: ({ children }) => <HeaderTitle>{children}</HeaderTitle>,
      headerRight: () => <HeaderActions onOpenSheet={setSheetName} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [hasNativeHeader, name, navigation]);

  const hasFooter = tab === "items" && items.length > 0;
  return (
    <Screen
      title={hasNativeHeader ? undefined : name}
      actions={<HeaderActions onOpenSheet={setSheetName} />}
      footer={hasFooter && <ProjectFooter projectId={project.id} onExport={() => setSheetName("export")} />}
    >
      <YStack paddingHorizontal={16} paddingTop={hasNativeHeader ? 4 : 8}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`projects.tab_${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <XStack justifyContent="space-between" gap={12} marginBottom={-4}>
          <Touchable
            aria-label={t("projects.currentStatus", { status: t(`projects.status_${status}`) })}
            onPress={() => setSheetName("status")}
          >
            <XStack gap={4} minHeight="touch">
              <ProjectStatusBadge status={status} />
              <Icon icon={ChevronDown} color="text-muted" size={16} />
            </XStack>
          </Touchable>
          <SyncStateLabel syncState={project.syncState} />
        </XStack>
      </YStack>
      {tab === "items" && (
        <ItemsTab
          project={project}
          notice={<SyncNotice project={project} onResolve={() => setSheetName("conflict")} />}
        />
      )}
      {tab === "details" && <DetailsTab project={project} />}
      {tab === "history" && <HistoryTab projectId={project.id} />}
      <ProjectSheets project={project} name={sheetName} onChange={setSheetName} {...transitions} />
    </Screen>
  );
}
