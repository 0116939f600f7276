import { useTranslation } from "@luxkontor/i18n";
import { DarkTheme, IconButton, SlideIn, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Directions, GestureDetector, useFlingGesture } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Notification } from "../data/notifications";
import { NotificationIcon } from "./NotificationIcon";

/** The banner covers the header's controls for this long, unless it has the keyboard focus. */
const BANNER_DURATION_MS = 5000;

interface NotificationBannerProps {
  /** The newest of the notifications that the banner stands for. */
  notification: Notification;
  count: number;
  onPress: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({ notification, count, onPress, onDismiss }: NotificationBannerProps) {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + 8;
  const swipeUp = useFlingGesture({ direction: Directions.UP, disableReanimated: true, onActivate: onDismiss });
  const title = count === 1 ? notification.title : t("notifications.newCount", { count });
  const { id, body } = notification;
  const [hasFocus, setHasFocus] = useState(false);
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [title, body]);
  useEffect(() => {
    if (hasFocus) return;
    const timer = setTimeout(() => handleTimeout(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, hasFocus]);

  return (
    <SlideIn offset={-top - 80} style={{ position: "absolute", top, alignSelf: "center", width: "95%", maxWidth: 480 }}>
      <GestureDetector gesture={swipeUp}>
        <View collapsable={false}>
          <DarkTheme>
            <XStack borderWidth={1} borderColor="border" borderRadius={20} backgroundColor="surface-muted">
              <Touchable
                onPress={onPress}
                onFocus={() => setHasFocus(true)}
                onBlur={() => setHasFocus(false)}
                style={{ flex: 1 }}
              >
                <XStack gap={12} padding={12} paddingRight={0}>
                  <NotificationIcon notification={notification} isHighlighted />
                  <YStack flex={1}>
                    <Text variant="strong" numberOfLines={2}>
                      {title}
                    </Text>
                    <Text variant="caption" numberOfLines={2}>
                      {body}
                    </Text>
                  </YStack>
                </XStack>
              </Touchable>
              <IconButton icon={X} color="text-muted" label={t("notifications.dismissBanner")} onPress={onDismiss} />
            </XStack>
          </DarkTheme>
        </View>
      </GestureDetector>
    </SlideIn>
  );
}
