import { useTranslation } from "@luxkontor/i18n";
import X from "lucide-react-native/icons/x";
import { useEffect, useId } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "../primitives/Button";
import { IconButton } from "../primitives/IconButton";
import { XStack } from "../primitives/Stacks";
import { Text } from "../primitives/Text";
import { DarkTheme } from "../theme/ThemeProvider";
import { useShowToast, useToastState } from "./ToastProvider";

/** Draws the current toast. A modal covers the root view, so each sheet has a viewport of its own. */
export function ToastViewport({ edge }: { edge: "top" | "bottom" }) {
  const { t } = useTranslation();
  const id = useId();
  const insets = useSafeAreaInsets();
  const showToast = useShowToast();
  const { toast, viewportIds, setViewportIds, bottomBars } = useToastState();

  useEffect(() => {
    setViewportIds((ids) => [...ids, id]);
    return () => setViewportIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setViewportIds]);

  if (!toast || viewportIds.at(-1) !== id) return null;

  const { message, action } = toast;
  const barsHeight = bottomBars.reduce((sum, bar) => sum + bar.height, 0);
  const position = edge === "top" ? { top: insets.top + 8 } : { bottom: Math.max(barsHeight, insets.bottom) + 8 };
  return (
    <DarkTheme>
      <XStack
        position="absolute"
        {...position}
        alignSelf="center"
        width="92%"
        maxWidth={480}
        paddingLeft={16}
        borderWidth={1}
        borderColor="border"
        borderRadius="control"
        backgroundColor="surface-muted"
      >
        <Text flex={1} paddingVertical={10} paddingRight={12} fontSize={14} lineHeight="20px">
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          />
        )}
        <IconButton icon={X} color="text-muted" label={t("common.dismissMessage")} onPress={() => showToast(null)} />
      </XStack>
    </DarkTheme>
  );
}
