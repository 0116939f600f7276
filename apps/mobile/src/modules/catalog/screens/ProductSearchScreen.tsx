import type { ScreenProps } from "../../../navigation/routes";
import { CatalogBrowser } from "../components/CatalogBrowser";

export function ProductSearchScreen({ route }: ScreenProps<"ProductSearch">) {
  return <CatalogBrowser target={route.params} />;
}
