import { TermsScreen } from "../src/screens/legal/terms-screen";

export default TermsScreen;
