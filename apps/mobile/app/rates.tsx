import { RatesScreen } from "../src/screens/rates/rates-screen";

export default RatesScreen;
