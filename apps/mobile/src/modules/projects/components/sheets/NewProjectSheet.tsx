import { useTranslation } from "@luxkontor/i18n";
import { useForm } from "react-hook-form";

import { FormSheet } from "../../../../components/FormSheet";
import { FormTextField } from "../../../../components/FormTextField";
import { getErrorMessageKey } from "../../../../runtime/errorMessages";
import { useDataMutation } from "../../../../runtime/useDataMutation";
import { useTrackEvent } from "../../../analytics/hooks/useTrackEvent";
import { createProject } from "../../data/projectEdits";
import { MAX_TEXT_LENGTHS } from "../../lib/project";

interface NewProjectSheetProps {
  onCreated: (projectId: string) => void;
  onClose: () => void;
}

export function NewProjectSheet({ onCreated, onClose }: NewProjectSheetProps) {
  const { t } = useTranslation();
  const trackEvent = useTrackEvent();
  const form = useForm({ defaultValues: { name: "", clientName: "" } });
  const creation = useDataMutation(createProject, {
    onSuccess(projectId) {
      trackEvent("project_created");
      onClose();
      onCreated(projectId);
    },
    // createProject validates the name, because its uniqueness can be checked only inside the transaction.
    onError: (error) => form.setError("name", { message: getErrorMessageKey(error) }, { shouldFocus: true }),
  });
  const submitForm = (): void => void form.handleSubmit((fields) => creation.mutate(fields))();

  return (
    <FormSheet
      title={t("projects.newProject")}
      isDirty={form.formState.isDirty}
      isSaving={creation.isPending}
      error={null}
      onSave={submitForm}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t("projects.field_name")}
        placeholder={t("projects.namePlaceholder")}
        maxLength={MAX_TEXT_LENGTHS.name}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("clientName")}
      />
      <FormTextField
        control={form.control}
        name="clientName"
        label={t("projects.optionalClient")}
        maxLength={MAX_TEXT_LENGTHS.clientName}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
