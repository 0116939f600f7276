import { useTranslation } from "@luxkontor/i18n";
import { ScrollContent, Text, TextField, type TextFieldProps, useShowToast } from "@luxkontor/ui";
import { useCallback, useEffect, useState } from "react";

import { getErrorMessageKey } from "../../../../runtime/errorMessages";
import { useDataMutation } from "../../../../runtime/useDataMutation";
import { setProjectDetail } from "../../data/projectEdits";
import { useDebouncedSave } from "../../hooks/useDebouncedSave";
import { MAX_TEXT_LENGTHS, type Project, type ProjectDetails } from "../../lib/project";
import { normalizeText } from "../../lib/projectTexts";

interface DetailFieldProps extends Omit<TextFieldProps, "label"> {
  project: Project;
  field: keyof ProjectDetails;
}

function DetailField({ project, field, ...props }: DetailFieldProps) {
  const { t } = useTranslation();
  const projectId = project.id;
  const storedText = project.content[field];
  const [text, setText] = useState(storedText);
  const showToast = useShowToast();
  const { mutate, error } = useDataMutation(setProjectDetail, {
    onError(error) {
      // The last save can fail after the user has left. A blank name holds no text that would be lost.
      const messageKey = getErrorMessageKey(error);
      if (messageKey !== "errors.project_name_required") showToast({ message: t(messageKey) });
    },
  });
  const { scheduleSave, flushSave, isSaveScheduled } = useDebouncedSave(
    useCallback((text) => mutate({ projectId, field, text }), [mutate, projectId, field]),
  );

  // Shows another device's edit, unless the user is typing.
  useEffect(() => {
    if (!isSaveScheduled()) setText((text) => (normalizeText(field, text) === storedText ? text : storedText));
  }, [field, storedText, isSaveScheduled]);

  return (
    <TextField
      label={t(`projects.field_${field}`)}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        scheduleSave(newText);
      }}
      onBlur={flushSave}
      maxLength={MAX_TEXT_LENGTHS[field]}
      error={error ? t(getErrorMessageKey(error)) : undefined}
      {...props}
    />
  );
}

export function DetailsTab({ project }: { project: Project }) {
  const { t } = useTranslation();
  return (
    <ScrollContent contentContainerStyle={{ paddingTop: 4, maxWidth: "100%" }}>
      <DetailField project={project} field="name" returnKeyType="done" />
      <DetailField project={project} field="clientName" autoCapitalize="words" returnKeyType="done" />
      <DetailField project={project} field="site" autoCapitalize="words" multiline />
      <DetailField project={project} field="notes" hint={t("projects.notesHint")} multiline />
      <Text variant="caption" textAlign="center">
        {t("projects.autosaveHint")}
      </Text>
    </ScrollContent>
  );
}
