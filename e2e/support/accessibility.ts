import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** Returns one line per element with a serious or critical axe finding. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, "").slice(0, 200)}`),
    );
}
