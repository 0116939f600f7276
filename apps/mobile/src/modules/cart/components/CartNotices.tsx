import { useTranslation } from "@luxkontor/i18n";
import { Button, Notice, YStack } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import type { ComponentProps } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { dismissSkippedLines, readSkippedLineCount } from "../data/skippedLines";
import { useCheckoutAttempt } from "../hooks/useCheckoutAttempt";
import { describeOutcome } from "../lib/describeOutcome";

const OUTCOME_APPEARANCES = {
  pending: { tone: "warning", icon: Clock },
  placed: { tone: "success", icon: CircleCheck },
  refused: { tone: "danger", icon: CircleAlert },
} as const;

interface ActionNoticeProps extends ComponentProps<typeof Notice> {
  actionLabel: string;
  onPress: () => void;
}

function ActionNotice({ actionLabel, onPress, ...noticeProps }: ActionNoticeProps) {
  return (
    <YStack paddingBottom={12}>
      <Notice {...noticeProps}>
        <Button
          variant="link"
          label={actionLabel}
          onPress={onPress}
          style={{ alignSelf: "flex-start", marginTop: -6, marginBottom: -12 }}
        />
      </Notice>
    </YStack>
  );
}

/** Reports a checkout that is unresolved or whose outcome the user has not opened, and lines that the server skipped. */
export function CartNotices() {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useAppNavigation();
  const outcome = useCheckoutAttempt().data?.outcome;
  const { data: skippedLineCount = 0 } = useLocalQuery({
    key: ["skippedLineCount"],
    topics: ["cart"],
    readData: readSkippedLineCount,
  });
  const dismissal = useDataMutation(dismissSkippedLines);
  return (
    <>
      {outcome && (
        <ActionNotice
          {...OUTCOME_APPEARANCES[outcome.status]}
          message={describeOutcome(outcome, translator)}
          actionLabel={t("cart.showDetails")}
          onPress={() => navigation.navigate("Checkout")}
        />
      )}
      {skippedLineCount > 0 && (
        <ActionNotice
          tone="warning"
          icon={CircleAlert}
          message={t("cart.linesSkipped", { count: skippedLineCount })}
          actionLabel={t("cart.acknowledge")}
          onPress={dismissal.mutate}
        />
      )}
    </>
  );
}
