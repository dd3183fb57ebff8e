import { BackupScreen } from "../src/screens/backup/backup-screen";

export default BackupScreen;
