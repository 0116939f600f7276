import type { PropsWithChildren, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { XStack, YStack } from "../primitives/Stacks";
import { BottomBar } from "./BottomBar";
import { MAX_CONTENT_WIDTH } from "./ScrollContent";
import { Heading } from "../primitives/Heading";

interface ScreenProps {
  /** The large title of a tab. A stack screen has the native header instead. */
  title?: string;
  /** Shown beside the title. */
  actions?: ReactNode;
  /** The bar at the bottom that holds the primary action. */
  footer?: ReactNode;
}

/** The frame of a screen or a tablet pane. It applies the safe area insets that no header or tab bar has consumed. */
export function Screen({ title, actions, footer, children }: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  return (
    <YStack flex={1} paddingTop={insets.top} paddingBottom={footer ? 0 : insets.bottom} backgroundColor="background">
      {title ? (
        <XStack gap={8} minHeight="touch" marginTop={12} paddingHorizontal={16}>
          <Heading variant="title" flex={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Heading>
          {actions}
        </XStack>
      ) : null}
      <YStack flex={1}>{children}</YStack>
      {footer ? (
        <BottomBar>
          <YStack
            paddingTop={12}
            paddingBottom={Math.max(insets.bottom, 12)}
            borderTopWidth={1}
            borderColor="border"
            backgroundColor="surface"
          >
            <YStack alignSelf="center" gap={8} width="100%" maxWidth={MAX_CONTENT_WIDTH} paddingHorizontal={16}>
              {footer}
            </YStack>
          </YStack>
        </BottomBar>
      ) : null}
    </YStack>
  );
}
