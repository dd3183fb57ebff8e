import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { ListGroup } from "@berapa/ui/primitives/list-group";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { useRouter } from "expo-router";
import { CodeIcon } from "phosphor-react-native/src/icons/Code";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import type { ReactElement } from "react";

const LEGAL_PAGES = [
  { name: "privacy", icon: ShieldCheckIcon },
  { name: "terms", icon: FileTextIcon },
  { name: "notices", icon: CodeIcon },
] as const;

export function LegalGroup(): ReactElement {
  const router = useRouter();
  const t = useTranslate();
  return (
    <ListGroup>
      {LEGAL_PAGES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`legal.${name}.title`)}
          onPress={() => router.navigate(`/${name}`)}
        />
      ))}
    </ListGroup>
  );
}
