import "@expo/metro-runtime";
import { Platform } from "react-native";

// `require` defers evaluation: each branch imports modules that throw on the other platform.
if (Platform.OS === "web") {
  require("./browser/browser-entry");
} else {
  require("./phone/phone-entry");
}
