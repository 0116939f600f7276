import { BottomBar, DarkTheme, useIsKeyboardVisible, XStack } from "@luxkontor/ui";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";

import { useCartLineCount } from "../modules/cart/hooks/useCartLineCount";
import type { TabParamList } from "./routes";
import { TabBarItem } from "./TabBarItem";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const cartLineCount = useCartLineCount();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  const bar = (
    <XStack
      role="tablist"
      paddingHorizontal={4}
      paddingTop={8}
      paddingBottom={Math.max(insets.bottom, 6)}
      borderTopWidth={1}
      borderColor="border"
      backgroundColor="surface"
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          badgeCount={route.name === "Cart" ? cartLineCount : 0}
          onPress={() => {
            const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!event.defaultPrevented) navigation.navigate(route.name);
          }}
        />
      ))}
    </XStack>
  );
  return <BottomBar>{state.routes[state.index]?.name === "Scan" ? <DarkTheme>{bar}</DarkTheme> : bar}</BottomBar>;
}
