import { type MessageKey, useTranslation } from "@luxkontor/i18n";
import { Button, ListCard, Sheet, Text, useShowToast, XStack, YStack } from "@luxkontor/ui";
import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { usePricedVariants } from "../../../products/hooks/usePricedVariants";
import { type ConflictResolution, resolveConflict } from "../../data/resolveConflict";
import { describeChangedItem, formatChangedValues, getChangeLabel, listVariantIds } from "../../lib/changeTexts";
import type { Project } from "../../lib/project";
import type { ValueChange } from "../../lib/projectChanges";
import { type ConflictKind, getConflictKind, listConflictDifferences } from "../../lib/reconcileProject";

const PAGE_SIZE = 20;
/** At font scale 1. With less room, the two values of a difference are stacked. */
const MIN_VALUE_WIDTH = 120;

interface Choice {
  resolution: ConflictResolution;
  label: MessageKey;
  variant: "primary" | "secondary" | "danger";
  deletesProject?: boolean;
}

/** The primary choice is the one that loses nothing. */
const CHOICES: Record<ConflictKind, Choice[]> = {
  edited: [
    { resolution: "both", label: "projects.keepBoth", variant: "primary" },
    { resolution: "local", label: "projects.keepLocal", variant: "secondary" },
    { resolution: "server", label: "projects.keepServer", variant: "secondary" },
  ],
  deletedLocally: [
    { resolution: "server", label: "projects.keepProject", variant: "primary" },
    { resolution: "local", label: "projects.delete", variant: "danger", deletesProject: true },
  ],
  deletedOnServer: [
    { resolution: "local", label: "projects.keepProject", variant: "primary" },
    { resolution: "server", label: "projects.delete", variant: "danger", deletesProject: true },
  ],
};

function DifferenceTable({ differences, headings }: { differences: ValueChange[]; headings: MessageKey[] }) {
  const translator = useTranslation();
  const { t } = translator;
  const { fontScale } = useWindowDimensions();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: variants } = usePricedVariants(listVariantIds(differences));
  if (!variants) return null;
  return (
    <YStack>
      <ListCard>
        {differences.slice(0, limit).map((change, index) => (
          <YStack key={index} gap={8} padding={14}>
            <YStack>
              <Text variant="strong">{getChangeLabel(change, translator)}</Text>
              {"itemId" in change && <Text variant="caption">{describeChangedItem(change, variants, translator)}</Text>}
            </YStack>
            <XStack flexWrap="wrap" alignItems="stretch" gap={8}>
              {headings.map((heading, columnIndex) => (
                <YStack
                  key={heading}
                  flexGrow={1}
                  flexShrink={1}
                  flexBasis={MIN_VALUE_WIDTH * fontScale}
                  padding={10}
                  borderRadius="control"
                  backgroundColor="background"
                >
                  <Text variant="caption">{t(heading)}</Text>
                  <Text>{formatChangedValues(change, variants, translator)[columnIndex]}</Text>
                </YStack>
              ))}
            </XStack>
          </YStack>
        ))}
      </ListCard>
      {differences.length > limit && (
        <Button
          variant="link"
          label={t("projects.moreDifferences", { count: differences.length - limit })}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </YStack>
  );
}

interface ConflictSheetProps {
  project: Project;
  onDeleted: () => void;
  onClose: () => void;
}

export function ConflictSheet({ project, onDeleted, onClose }: ConflictSheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const resolving = useDataMutation(
    (context, { resolution }: Choice) => resolveConflict(context, { projectId: project.id, resolution }),
    {
      onSuccess(_result, { resolution, deletesProject }) {
        if (resolution === "both") showToast({ message: t("projects.keptBoth") });
        if (deletesProject) {
          showToast({ message: t("projects.deleted") });
          onDeleted();
        }
      },
    },
  );
  const kind = getConflictKind(project);
  const isResolved = project.syncState !== "conflict";

  useEffect(() => {
    if (isResolved) onClose();
  }, [isResolved, onClose]);

  const buttons = CHOICES[kind].map((choice) => (
    <Button
      key={choice.resolution}
      variant={choice.variant}
      label={t(choice.label)}
      disabled={resolving.isPending}
      onPress={() => resolving.mutate(choice)}
    />
  ));
  return (
    <Sheet title={t("projects.resolveConflict")} onClose={onClose} footer={buttons}>
      <Text color="text-muted">{t(`projects.conflict_${kind}`)}</Text>
      <DifferenceTable
        differences={listConflictDifferences(project)}
        headings={
          kind === "edited" ? ["projects.localCopy", "projects.serverCopy"] : ["projects.before", "projects.after"]
        }
      />
    </Sheet>
  );
}
