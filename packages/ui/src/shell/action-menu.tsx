import type { ReactElement } from "react";
import { ListGroup } from "../primitives/list-group";
import { ListRow } from "../primitives/list-row";
import type { IconComponent } from "../theme/icon";
import { Sheet } from "./sheet";

export type MenuAction = {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

type ActionMenuProps = {
  title: string;
  actions: readonly MenuAction[];
  onClose(): void;
};

/** Calls `onClose`, then the selected action's `onPress`. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactElement {
  function selectAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} hasCloseButton onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            title={action.title}
            subtitle={action.subtitle}
            icon={action.icon}
            tone={action.isDestructive ? "error" : "primary"}
            accessory="none"
            isDisabled={action.isDisabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
