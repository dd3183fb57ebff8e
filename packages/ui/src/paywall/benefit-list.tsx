import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import { InfinityIcon } from "phosphor-react-native/src/icons/Infinity";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { ListGroup } from "../primitives/list-group";
import { ListRow } from "../primitives/list-row";

const BENEFITS = [
  { name: "scans", icon: InfinityIcon },
  { name: "limits", icon: GaugeIcon },
  { name: "summaries", icon: ChartBarIcon },
  { name: "history", icon: NotebookIcon },
] as const;

export function BenefitList(): ReactElement {
  const t = useTranslate();
  return (
    <ListGroup>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          accessible
          icon={icon}
          title={t(`paywall.benefits.${name}.title`)}
          subtitle={t(`paywall.benefits.${name}.subtitle`)}
        />
      ))}
    </ListGroup>
  );
}
