import { PrivacyScreen } from "../src/screens/legal/privacy-screen";

export default PrivacyScreen;
