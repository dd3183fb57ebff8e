import { SummariesScreen } from "../../src/screens/summaries/summaries-screen";

export default SummariesScreen;
