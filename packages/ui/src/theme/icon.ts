import type { Icon } from "phosphor-react-native";

// Icons are imported one by one from Phosphor's TypeScript source, which sets this undeclared prop.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string;
  }
}

export type IconComponent = Icon;
