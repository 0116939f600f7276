import { styled, Text as TamaguiText } from "@tamagui/core";

// The default figures of IBM Plex are tabular, so prices align without a font feature.
export const Text = styled(TamaguiText, {
  color: "text",
  fontFamily: "body",
  fontSize: 16,
  lineHeight: "22px",
  textAlign: "left",
  variants: {
    variant: {
      title: { fontFamily: "semibold", fontSize: 28, lineHeight: "34px" },
      subtitle: { fontFamily: "semibold", fontSize: 22, lineHeight: "28px" },
      heading: { fontFamily: "semibold", fontSize: 18, lineHeight: "24px" },
      strong: { fontFamily: "semibold" },
      control: { fontFamily: "medium", fontSize: 15, lineHeight: "20px" },
      label: { fontFamily: "semibold", fontSize: 13, lineHeight: "18px" },
      caption: { fontSize: 13, lineHeight: "18px", color: "text-muted" },
      code: { fontFamily: "mono", fontSize: 13, lineHeight: "18px", color: "text-muted" },
    },
  } as const,
});
