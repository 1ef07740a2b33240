import type { SqliteConnection } from '@catkin/mobile/src/platform/storage';
import { createStore } from 'zustand/vanilla';

export const DISK_MODES = ['working', 'full', 'unreadable'] as const;

type DiskMode = (typeof DISK_MODES)[number];

/** Makes the journal's real database fail as a full or a damaged disk would. */
export function createFakeDisk() {
  const state = createStore<{ mode: DiskMode }>(() => ({ mode: 'working' }));

  async function runUnless<T>(failingMode: DiskMode, runStatement: () => Promise<T>): Promise<T> {
    if (state.getState().mode === failingMode) throw new Error(`the fake disk is ${failingMode}`);
    return runStatement();
  }

  async function guardConnection(
    openSqlite: () => Promise<SqliteConnection>,
  ): Promise<SqliteConnection> {
    const connection = await openSqlite();
    return {
      ...connection,
      run: (...args) => runUnless('full', () => connection.run(...args)),
      getAll: (...args) => runUnless('unreadable', () => connection.getAll(...args)),
    };
  }

  return { state, guardConnection };
}
