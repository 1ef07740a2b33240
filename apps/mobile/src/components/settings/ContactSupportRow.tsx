import { useState } from 'react';

import { useApp } from '../../hooks/use-app';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/lists/ListRow';
import { Sheet } from '../ui/sheets/Sheet';

export function ContactSupportRow() {
  const { appInfo, device } = useApp();
  const [isAddressShown, setIsAddressShown] = useState(false);

  function openMailApp() {
    const subject = encodeURIComponent(`Catkin ${appInfo.version} support`);
    device
      .openUrl(`mailto:${appInfo.supportEmail}?subject=${subject}`)
      .catch(() => setIsAddressShown(true));
  }

  return (
    <>
      <ListRow
        icon="mail-outline"
        title="Contact support"
        hint="Includes only the app version"
        onPress={openMailApp}
        testID="settings-support"
      />
      {isAddressShown && (
        <Sheet
          title="Contact support"
          onClose={() => setIsAddressShown(false)}
          testID="support-sheet"
        >
          <AppText>
            No mail app opened. Write to us at this address, and mention version {appInfo.version}.
          </AppText>
          <Card>
            <AppText variant="cardTitle" color="accent" isCentered selectable>
              {appInfo.supportEmail}
            </AppText>
            <AppText variant="secondary" isCentered>
              Touch and hold to copy
            </AppText>
          </Card>
        </Sheet>
      )}
    </>
  );
}
