import { JournalScreen } from "../../src/screens/journal/journal-screen";

export default JournalScreen;
