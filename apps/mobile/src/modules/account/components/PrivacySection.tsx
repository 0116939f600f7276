import { useTranslation } from "@luxkontor/i18n";
import { ConfirmSheet, ListCard, ListRow, Notice, Section } from "@luxkontor/ui";
import Archive from "lucide-react-native/icons/archive";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useRuntime } from "../../../runtime/useRuntime";
import { AnalyticsConsentRow } from "../../analytics/components/AnalyticsConsentRow";
import { deleteAccount } from "../../session/data/deleteAccount";
import { shareDataExport } from "../data/profile";

function DataExportRow() {
  const { t } = useTranslation();
  const dataExport = useDataMutation(shareDataExport);
  return (
    <ListRow
      icon={Download}
      title={t("account.exportData")}
      description={t(dataExport.isPending ? "account.exportPending" : "account.exportDescription")}
      disabled={dataExport.isPending}
      onPress={dataExport.mutate}
    />
  );
}

function AccountDeletionRow() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDataMutation(() => deleteAccount(runtime));
  return (
    <>
      <ListRow icon={Trash} color="danger" title={t("account.deleteAccount")} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t("account.deleteTitle")}
          message={t("account.deleteMessage")}
          confirmLabel={t("account.deletePermanently")}
          isLoading={deletion.isPending}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        >
          <Notice icon={Archive} message={t("account.retainedData")} />
        </ConfirmSheet>
      )}
    </>
  );
}

export function PrivacySection({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation();
  return (
    <Section title={t("account.privacy")}>
      <ListCard>
        <AnalyticsConsentRow />
        {isSignedIn && <DataExportRow />}
        {isSignedIn && <AccountDeletionRow />}
      </ListCard>
    </Section>
  );
}
