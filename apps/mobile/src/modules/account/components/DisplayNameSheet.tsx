import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useTranslation } from "@luxkontor/i18n";
import { useForm } from "react-hook-form";
import * as v from "valibot";

import { FormSheet } from "../../../components/FormSheet";
import { FormTextField } from "../../../components/FormTextField";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { updateDisplayName } from "../data/profile";

const MAX_DISPLAY_NAME_LENGTH = 100;

const formSchema = v.object({ displayName: v.pipe(v.string(), v.trim(), v.nonEmpty("account.nameRequired")) });

export function DisplayNameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: standardSchemaResolver(formSchema), defaultValues: { displayName } });
  const saveName = useDataMutation(updateDisplayName, { onSuccess: onClose, onError: undefined });
  const submitForm = (): void => void form.handleSubmit((values) => saveName.mutate(values.displayName))();

  return (
    <FormSheet
      title={t("account.editName")}
      isDirty={form.formState.isDirty}
      isSaving={saveName.isPending}
      error={saveName.error}
      onSave={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("account.name")}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
