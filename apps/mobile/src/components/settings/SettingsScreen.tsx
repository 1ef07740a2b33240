import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { WELLNESS_NOTICE } from '../../format/labels';
import { useApp } from '../../hooks/use-app';
import { AiSettingsGroup } from '../ai/AiSettingsGroup';
import { AlertPermissionBanner } from '../alerts/AlertPermissionBanner';
import { DataSettingsGroup } from '../data/DataSettingsGroup';
import { HealthSettingsGroup } from '../insights/HealthSettingsGroup';
import { SubscriptionSettingsGroup } from '../premium/SubscriptionSettingsGroup';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { Deferred } from '../ui/screen/Deferred';
import { Screen } from '../ui/screen/Screen';
import { TabHeader } from '../ui/screen/TabHeader';
import { ShortcutSettingsGroup } from '../voice/ShortcutSettingsGroup';
import { ContactSupportRow } from './ContactSupportRow';
import { DisplaySettingsGroup } from './DisplaySettingsGroup';
import { PersonalSettingsGroup } from './PersonalSettingsGroup';

export function SettingsScreen() {
  const { appInfo } = useApp();
  return (
    <Screen testID="settings-screen">
      <TabHeader title="Settings" />
      <AlertPermissionBanner />
      <SubscriptionSettingsGroup />
      <PersonalSettingsGroup />
      <DisplaySettingsGroup />
      <Deferred>
        <AiSettingsGroup />
        <HealthSettingsGroup />
        <ShortcutSettingsGroup />
        <ListGroup title="About">
          <ListRow
            icon="information-circle-outline"
            title="About this data"
            hint="Sources and how grades work"
            onPress={() => router.navigate('/about-data')}
            testID="settings-about-data"
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy and wellness"
            hint="What stays on your phone"
            onPress={() => router.navigate('/privacy')}
            testID="settings-privacy"
          />
          <ContactSupportRow />
        </ListGroup>
        <DataSettingsGroup />
        <Column gap="xs" style={styles.footer}>
          <AppText variant="secondaryStrong" color="secondaryText" isCentered>
            Catkin {appInfo.version}
          </AppText>
          <AppText variant="caption" isCentered>
            {WELLNESS_NOTICE}
          </AppText>
        </Column>
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
