import { useTranslation } from "@luxkontor/i18n";
import { SegmentedControl } from "@luxkontor/ui";
import { useState } from "react";

import { Scanner } from "../components/Scanner";

export function ScanScreen() {
  const { t } = useTranslation();
  const [mode, setMode] = useState<"single" | "batch">("single");
  const modeSwitch = (
    <SegmentedControl
      variant="overlay"
      value={mode}
      onChange={setMode}
      options={[
        { value: "single", label: t("scanner.singleMode") },
        { value: "batch", label: t("scanner.batchMode") },
      ]}
    />
  );
  return <Scanner header={modeSwitch} isBatchMode={mode === "batch"} />;
}
