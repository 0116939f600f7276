import { useTranslation } from "@luxkontor/i18n";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { InputFrame } from "./InputFrame";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Read by screen readers in place of an abbreviated placeholder. */
  label?: string;
  trailing?: ReactNode;
  autoFocus?: boolean;
}

export function SearchField({ label, trailing, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputFrame
      role="searchbox"
      aria-label={label ?? props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon icon={Search} color="text-muted" size={20} />}
      trailing={
        <>
          {props.value !== "" && (
            <IconButton
              icon={X}
              color="text-muted"
              label={t("common.clearSearch")}
              onPress={() => props.onChangeText("")}
            />
          )}
          {trailing}
        </>
      }
      {...props}
    />
  );
}
