import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { RootStackParamList, TabParamList } from "./routes";

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Returns a function that closes all stack screens and shows a tab. */
export function useOpenTab(): (name: keyof TabParamList) => void {
  const navigation = useAppNavigation();
  return (name) => navigation.navigate("Tabs", { screen: name }, { pop: true });
}
