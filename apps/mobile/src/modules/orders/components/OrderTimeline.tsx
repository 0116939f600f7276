import { capitalizeText, useTranslation } from "@luxkontor/i18n";
import { Card, Icon, Text, XStack, YStack } from "@luxkontor/ui";
import Check from "lucide-react-native/icons/check";

import type { Order } from "../data/orders";
import { getStepLabelKey, getTimelineSteps, type TimelineStep } from "../lib/timelineSteps";
import { STATUS_APPEARANCE } from "./statusAppearance";
import { TrackingDetails } from "./TrackingDetails";

const MARKER_SIZE = 26;

function StepMarker({ step, isCurrent }: { step: TimelineStep; isCurrent: boolean }) {
  const shape = { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: "pill" } as const;
  if (step.at === null) return <YStack {...shape} borderWidth={2} borderColor="border" />;

  const isCancelled = step.status === "cancelled";
  return (
    <YStack {...shape} alignItems="center" justifyContent="center" backgroundColor={isCancelled ? "danger" : "accent"}>
      <Icon
        icon={isCurrent ? STATUS_APPEARANCE[step.status].icon : Check}
        color={isCancelled ? "surface" : "on-accent"}
        size={15}
      />
    </YStack>
  );
}

export function OrderTimeline({ order }: { order: Order }) {
  const { t, formatDayAndTime } = useTranslation();
  const steps = getTimelineSteps(order);
  return (
    <Card padding={16}>
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <XStack key={step.status} alignItems="stretch" gap={12}>
            <YStack alignItems="center">
              <StepMarker step={step} isCurrent={step.status === order.status} />
              {nextStep && <YStack flex={1} width={2} backgroundColor={nextStep.at ? "accent" : "border"} />}
            </YStack>
            <YStack flex={1} paddingTop={1} paddingBottom={nextStep ? 16 : 0}>
              <Text variant={step.at ? "strong" : undefined} color={step.at ? "text" : "text-muted"}>
                {t(getStepLabelKey(step, order))}
              </Text>
              {step.at !== null && <Text variant="caption">{capitalizeText(formatDayAndTime(step.at))}</Text>}
              {step.status === "shipped" && order.tracking && <TrackingDetails tracking={order.tracking} />}
            </YStack>
          </XStack>
        );
      })}
    </Card>
  );
}
