import { RootLayout } from "../src/shell/root-layout";

// A deep link opens above the tabs, so that its back button has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };

export default RootLayout;
