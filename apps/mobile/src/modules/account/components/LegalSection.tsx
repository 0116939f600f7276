import { useTranslation } from "@luxkontor/i18n";
import { Icon, ListCard, ListRow, Section } from "@luxkontor/ui";
import ExternalLink from "lucide-react-native/icons/external-link";

import { useLegalLinks } from "../../settings/hooks/useLegalLinks";

export function LegalSection() {
  const { t } = useTranslation();
  const { linkNames, openLink } = useLegalLinks();

  if (linkNames.length === 0) return null;
  return (
    <Section title={t("account.legal")}>
      <ListCard>
        {linkNames.map((name) => (
          <ListRow
            key={name}
            title={t(`account.${name}`)}
            trailing={<Icon icon={ExternalLink} color="text-muted" size={20} />}
            onPress={() => openLink(name)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
