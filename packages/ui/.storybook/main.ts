import type { StorybookConfig } from "@storybook/react-native-web-vite";
import { mergeConfig } from "vite";

const config: StorybookConfig = {
  stories: ["../src/**/*.stories.tsx"],
  addons: ["@storybook/addon-a11y"],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  framework: {
    name: "@storybook/react-native-web-vite",
    options: {
      modulesToTranspile: ["@gorhom/bottom-sheet", "phosphor-react-native"],
      pluginReactOptions: { babel: { plugins: ["react-native-worklets/plugin"] } },
    },
  },
  // Phosphor's source files import react-native-svg, which Vite's dependency scan does not see.
  viteFinal: (viteConfig) =>
    mergeConfig(viteConfig, { optimizeDeps: { include: ["react-native-svg"] } }),
};

export default config;
