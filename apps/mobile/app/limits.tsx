import { LimitsScreen } from "../src/screens/limits/limits-screen";

export default LimitsScreen;
