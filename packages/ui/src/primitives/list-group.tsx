import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Card } from "./card";
import { Divider } from "./divider";

/** A card with a divider between its direct children. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { padding: 0, overflow: "hidden" } });
