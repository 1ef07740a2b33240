import { createSerialQueue, type SerialQueue } from '@catkin/core/async';

import { createDatabase, type Database } from '../db/database';
import type { Services } from '../platform/services';
import { createStores, type Stores } from '../store/stores';

/** The first parameter of every use case. Screens and headless tasks share one instance. */
export interface AppContext extends Services {
  database: Database;
  stores: Stores;
  /** Each queue keeps the read-modify-write cycles of one resource from interleaving. */
  queues: Record<'settings' | 'alerts' | 'widgets', SerialQueue>;
}

export function createAppContext(services: Services): AppContext {
  return {
    ...services,
    database: createDatabase(services.openSqlite),
    stores: createStores(services.clock),
    queues: {
      settings: createSerialQueue(),
      alerts: createSerialQueue(),
      widgets: createSerialQueue(),
    },
  };
}
