import { getNextUpdatedAt, reorderRoutineItems, type RoutineItem } from '@catkin/core/journal';

import { listRoutineItems, upsertRoutineItems } from '../../db/journal/routine-items';
import type { AppContext } from '../app-context';
import { writeJournalWithUndo, type Undo } from '../journal/write-journal';

export type RoutineItemInput = Pick<RoutineItem, 'name' | 'unit'>;

/** `getChangedItems` receives every stored item. Undo archives an item that did not exist before. */
function changeItems(
  app: AppContext,
  getChangedItems: (items: RoutineItem[]) => Omit<RoutineItem, 'updatedAt'>[],
): Promise<Undo> {
  return writeJournalWithUndo(app, async (sql) => {
    const items = await listRoutineItems(sql);
    const findStored = (id: string) => items.find((item) => item.id === id) ?? null;
    const changedItems = getChangedItems(items).map((item) => ({
      ...item,
      updatedAt: getNextUpdatedAt(findStored(item.id), app.clock.getNowMs()),
    }));
    await upsertRoutineItems(sql, changedItems);

    return (undoSql) =>
      upsertRoutineItems(
        undoSql,
        changedItems.map((item) => ({
          ...(findStored(item.id) ?? { ...item, archived: true }),
          updatedAt: getNextUpdatedAt(item, app.clock.getNowMs()),
        })),
      );
  });
}

export function createRoutineItem(app: AppContext, input: RoutineItemInput): Promise<Undo> {
  return changeItems(app, (items) => {
    const order = (items.at(-1)?.order ?? -1) + 1;
    return [{ ...input, id: app.device.createId(), order, archived: false }];
  });
}

/** Deleting is `{ archived: true }`, which keeps the item's entries. */
export function updateRoutineItem(
  app: AppContext,
  itemId: string,
  change: RoutineItemInput | { archived: true },
): Promise<Undo> {
  return changeItems(app, (items) =>
    items.filter((item) => item.id === itemId).map((item) => ({ ...item, ...change })),
  );
}

export function moveRoutineItem(app: AppContext, itemId: string, offset: number): Promise<Undo> {
  return changeItems(app, (items) => reorderRoutineItems(items, itemId, offset));
}
