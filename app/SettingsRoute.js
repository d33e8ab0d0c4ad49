import { BackupSection } from "../src/features/backup/BackupSection";
import { SettingsScreen } from "../src/features/settings/SettingsScreen";

/** Joins two features, which cannot import each other. */
export function SettingsRoute(screenProps) {
  return <SettingsScreen {...screenProps} backupSection={<BackupSection />} />;
}
