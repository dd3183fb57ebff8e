import { AppText } from "@berapa/ui/primitives/app-text";
import { IconButton } from "@berapa/ui/primitives/icon-button";
import { SegmentedControl } from "@berapa/ui/primitives/segmented-control";
import { createThemedStyles } from "@berapa/ui/theme/create-themed-styles";
import { SPACE } from "@berapa/ui/theme/tokens";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { updateDevSettings } from "../settings/dev-settings-store";
import { BillingSection } from "./billing-section";
import { CameraSection } from "./camera-section";
import { ClockSection } from "./clock-section";
import { DataSection } from "./data-section";
import type { PhotoPickerProps } from "./photo-controls";
import { RatesSection } from "./rates-section";

const TABS = [
  { value: "camera", label: "Camera" },
  { value: "services", label: "Services" },
  { value: "data", label: "Data" },
] as const;

type TabName = (typeof TABS)[number]["value"];

export function closePanel(): void {
  void updateDevSettings({ isPanelOpen: false });
}

export function DeveloperPanel({ pickPhoto }: PhotoPickerProps): ReactNode {
  const styles = useStyles();
  const [activeTab, setActiveTab] = useState<TabName>("camera");

  return (
    <SafeAreaView style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading">
            Developer panel
          </AppText>
          <IconButton icon={XIcon} label="Close the developer panel" onPress={closePanel} />
        </View>
        <SegmentedControl<TabName>
          label="Section"
          options={TABS}
          value={activeTab}
          onChange={setActiveTab}
        />
      </View>
      <ScrollView key={activeTab} contentContainerStyle={styles.content}>
        {activeTab === "camera" && <CameraSection pickPhoto={pickPhoto} />}
        {activeTab === "services" && (
          <>
            <BillingSection />
            <RatesSection />
          </>
        )}
        {activeTab === "data" && (
          <>
            <DataSection />
            <ClockSection />
          </>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACE.sm, paddingTop: SPACE.md, paddingHorizontal: SPACE.screenMargin },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  content: { paddingHorizontal: SPACE.screenMargin, paddingBottom: SPACE.screenMargin },
}));
