import { TotalScreen } from "../../src/screens/total/total-screen";

export default TotalScreen;
