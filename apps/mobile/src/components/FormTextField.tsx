import { isMessageKey, useTranslation } from "@luxkontor/i18n";
import { TextField, type TextFieldProps } from "@luxkontor/ui";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, "value" | "error"> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to react-hook-form. The messages of the form's schema are message keys. */
export function FormTextField<Values extends FieldValues>({ control, name, ...props }: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={message && isMessageKey(message) ? t(message) : message}
      {...props}
    />
  );
}
