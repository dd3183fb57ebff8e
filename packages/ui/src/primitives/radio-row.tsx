import type { ReactElement } from "react";
import { ListRow } from "./list-row";
import type { RowProps } from "./row-layout";

type RadioRowProps = RowProps & { isSelected: boolean; onPress(): void };

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessory={isSelected ? "check" : "none"}
      {...rowProps}
    />
  );
}
