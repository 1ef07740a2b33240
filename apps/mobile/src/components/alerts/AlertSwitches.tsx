import { ALERT_TYPES } from '@catkin/core/settings';

import { ListGroup } from '../ui/lists/ListGroup';
import { AlertSwitchRow } from './AlertSwitchRow';

/** The alerts that are on by default. The optional reminder is offered in Settings only. */
export function AlertSwitches({ title }: { title?: string }) {
  return (
    <ListGroup title={title}>
      {ALERT_TYPES.filter((type) => type !== 'reminder').map((type) => (
        <AlertSwitchRow key={type} type={type} />
      ))}
    </ListGroup>
  );
}
