import { SessionScreen } from "../../src/screens/journal/session-screen";

export default SessionScreen;
