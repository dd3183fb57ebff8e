import type { ReactElement } from "react";
import { AppText } from "../primitives/app-text";
import { Card } from "../primitives/card";
import { Sheet } from "../shell/sheet";
import type { Notice } from "./notice-list";

type LicenseSheetProps = { notice: Notice; licenseTexts: string[]; onClose(): void };

export function LicenseSheet({ notice, licenseTexts, onClose }: LicenseSheetProps): ReactElement {
  return (
    <Sheet hasCloseButton title={notice.name} subtitle={notice.license} onClose={onClose}>
      <Card tabIndex={0}>
        <AppText variant="label" weight="regular" accessibilityLanguage="en">
          {licenseTexts[notice.textIndex]}
        </AppText>
      </Card>
    </Sheet>
  );
}
