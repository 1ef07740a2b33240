import { useState } from 'react';
import { Platform } from 'react-native';

import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { Sheet } from '../ui/sheets/Sheet';
import { ANDROID_GUIDES, IOS_GUIDES, type ShortcutGuide } from './shortcut-guides';

export function ShortcutSettingsGroup() {
  const [openGuide, setOpenGuide] = useState<ShortcutGuide | null>(null);
  const guides = Platform.OS === 'android' ? ANDROID_GUIDES : IOS_GUIDES;
  return (
    <>
      <ListGroup title="Widgets and voice">
        {guides.map((guide) => (
          <ListRow
            key={guide.id}
            icon={guide.icon}
            title={guide.title}
            hint={guide.hint}
            onPress={() => setOpenGuide(guide)}
            testID={`guide-${guide.id}`}
          />
        ))}
      </ListGroup>
      {openGuide && (
        <Sheet title={openGuide.title} onClose={() => setOpenGuide(null)} testID="guide-sheet">
          {openGuide.sections.map(({ rows, ...section }) => (
            <ListGroup key={section.title} {...section}>
              {rows.map((row) => (
                <ListRow key={row.title} {...row} />
              ))}
            </ListGroup>
          ))}
        </Sheet>
      )}
    </>
  );
}
