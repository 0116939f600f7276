import { createFont, createTamagui } from "@tamagui/core";

import { COLORS } from "./colors";
import { FONT_FAMILIES } from "./fonts";

export const RADII = { badge: 6, control: 12, card: 16, pill: 999 };
export const TOUCH_SIZE = 48;

const size = { body: 16 };

export const tamaguiConfig = createTamagui({
  themes: COLORS,
  tokens: { radius: RADII, size: { touch: TOUCH_SIZE }, space: {}, zIndex: {} },
  fonts: {
    body: createFont({ family: FONT_FAMILIES.body, size }),
    medium: createFont({ family: FONT_FAMILIES.medium, size }),
    semibold: createFont({ family: FONT_FAMILIES.semibold, size }),
    mono: createFont({ family: FONT_FAMILIES.mono, size }),
  },
  settings: { defaultFont: "body", defaultPosition: "relative", disableSSR: true, styleCompat: "react-native" },
});

type LuxkontorConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads its types by declaration merging.
  interface TamaguiCustomConfig extends LuxkontorConfig {}
}
