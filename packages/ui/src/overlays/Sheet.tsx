import { useTranslation } from "@luxkontor/i18n";
import { Theme, useThemeName } from "@tamagui/core";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { KeyboardAvoider } from "../layout/KeyboardAvoider";
import { useIsTablet } from "../layout/SplitView";
import { IconButton } from "../primitives/IconButton";
import { XStack, YStack } from "../primitives/Stacks";
import { Heading } from "../primitives/Heading";
import { ScreenModal } from "./ScreenModal";
import { SlideIn } from "./SlideIn";
import { ToastViewport } from "./ToastViewport";

const MAX_SHEET_WIDTH = 560;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrollable content. */
  footer?: ReactNode;
}

function SheetPanel({ title, onClose, footer, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const bottomRadius = isTablet ? 24 : 0;
  return (
    <YStack
      flex={1}
      alignItems="center"
      justifyContent={isTablet ? "center" : "flex-end"}
      paddingTop={insets.top + 24}
      paddingBottom={isTablet ? 24 : 0}
      backgroundColor="scrim"
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <SlideIn offset={80} style={{ flexShrink: 1, width: "100%", maxWidth: MAX_SHEET_WIDTH }}>
        <YStack
          flexShrink={1}
          paddingBottom={isTablet ? 16 : Math.max(insets.bottom, 16)}
          borderWidth={isTablet ? 1 : 0}
          borderColor="border"
          borderTopLeftRadius={24}
          borderTopRightRadius={24}
          borderBottomLeftRadius={bottomRadius}
          borderBottomRightRadius={bottomRadius}
          backgroundColor="background"
        >
          <XStack paddingLeft={16} paddingRight={4} paddingVertical={8}>
            <Heading flex={1}>{title}</Heading>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </XStack>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 16, paddingHorizontal: 16 }}>
            {children}
          </ScrollView>
          {footer ? (
            <YStack gap={8} paddingHorizontal={16} paddingTop={16}>
              {footer}
            </YStack>
          ) : null}
        </YStack>
      </SlideIn>
      <ToastViewport edge="top" />
    </YStack>
  );
}

/** A bottom sheet on a phone and a dialog on a tablet. It is open while it is mounted. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const themeName = useThemeName();
  return (
    // iOS cannot present a view while another one is animating out, so the modal itself is not animated.
    <ScreenModal transparent animationType="none" label={props.title} onClose={props.onClose}>
      <Theme name={themeName} forceClassName>
        <KeyboardAvoider>
          <SheetPanel {...props} />
        </KeyboardAvoider>
      </Theme>
    </ScreenModal>
  );
}
