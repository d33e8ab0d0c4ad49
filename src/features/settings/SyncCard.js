import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Switch } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { RowDivider } from "../../../components/RowDivider";
import { useAppTheme } from "../../../components/theme";
import { selectSettings, setSyncEnabled } from "../../redux/settingsSlice";
import { syncNow } from "../../redux/syncActions";
import { selectSyncState } from "../../redux/syncSlice";
import { SyncStatusRow } from "./SyncStatusRow";

export function SyncCard() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useDispatch();
  const { syncEnabled } = useSelector(selectSettings);
  const { status, isSyncing, lastSyncedAt, needsAppUpdate } = useSelector(selectSyncState);

  return (
    <>
      <Card isPadded={false}>
        <ListRow
          role="switch"
          aria-checked={syncEnabled}
          accessibilityLabel={t("settings.sync.switch")}
          accessibilityHint={t("settings.sync.switchDescription")}
          icon="tablet-cellphone"
          title={t("settings.sync.switch")}
          description={t("settings.sync.switchDescription")}
          trailing={
            <View aria-hidden>
              <Switch
                accessibilityLabel={t("settings.sync.switch")}
                color={colors.primaryFill}
                value={syncEnabled}
                onValueChange={(isEnabled) => dispatch(setSyncEnabled(isEnabled))}
              />
            </View>
          }
          onPress={() => dispatch(setSyncEnabled(!syncEnabled))}
        />
        <RowDivider />
        <SyncStatusRow status={status} lastSyncedAt={lastSyncedAt} />
        {syncEnabled && (
          <>
            <RowDivider />
            <ListRow
              icon="sync"
              title={t(isSyncing ? "settings.sync.syncing" : "settings.sync.syncNow")}
              trailing={isSyncing && <ActivityIndicator color={colors.textMuted} />}
              onPress={() => dispatch(syncNow())}
            />
          </>
        )}
      </Card>
      {status === "unavailable" && <Notice tone="warning" message={t("settings.sync.unavailableHelp")} />}
      {syncEnabled && needsAppUpdate && <Notice tone="warning" message={t("settings.sync.needsAppUpdate")} />}
    </>
  );
}
