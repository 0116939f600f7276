import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import { useLayoutEffect, useRef, useState } from "react";

import { getErrorMessageKey } from "../../../runtime/errorMessages";
import { useDataContext } from "../../../runtime/useRuntime";
import { identifyScan } from "../data/lookUpScan";
import { createReadProcessor, type ReadProcessor } from "../lib/createReadProcessor";

/** Returns one processor for the component's lifetime, so that it remembers the codes in view across renders. */
export function useReadProcessor(isPaused: boolean, onCode: (text: string) => void): ReadProcessor {
  const { t } = useTranslation();
  const context = useDataContext();
  const showToast = useShowToast();
  const latestValues = useRef({ context, isPaused, onCode, t });

  useLayoutEffect(() => {
    latestValues.current = { context, isPaused, onCode, t };
  });

  const [processor] = useState(() =>
    createReadProcessor({
      identifyCode: (text) => identifyScan(latestValues.current.context, text),
      isPaused: () => latestValues.current.isPaused,
      onCode: (text) => latestValues.current.onCode(text),
      onError: (error) => showToast({ message: latestValues.current.t(getErrorMessageKey(error)) }),
    }),
  );
  return processor;
}
