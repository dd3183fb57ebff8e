import { LanguageScreen } from "../src/screens/settings/language-screen";

export default LanguageScreen;
