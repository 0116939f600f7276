import { type GetProps, styled, View } from "@tamagui/core";

export const YStack = styled(View, { flexDirection: "column" });

export const XStack = styled(View, { flexDirection: "row", alignItems: "center" });

export type StackProps = GetProps<typeof YStack>;
