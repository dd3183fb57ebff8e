import { ScanScreen } from "../../src/screens/scan/scan-screen";

export default ScanScreen;
