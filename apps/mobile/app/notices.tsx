import { NoticesScreen } from "../src/screens/legal/notices-screen";

export default NoticesScreen;
