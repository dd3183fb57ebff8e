import type { ReactElement } from "react";
import { useAnnouncement } from "../states/use-announcement";
import { AppText } from "./app-text";

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="label" color="errorText">
      {message}
    </AppText>
  );
}
