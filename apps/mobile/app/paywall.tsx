import { PaywallScreen } from "../src/screens/paywall/paywall-screen";

export default PaywallScreen;
