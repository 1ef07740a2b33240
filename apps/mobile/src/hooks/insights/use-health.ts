import { buildHealthComparison } from '@catkin/core/health';
import { useCallback, useEffect, useState } from 'react';

import { listHealthDays } from '../../db/insights/health-days';
import type { HealthProblem } from '../../format/insights/health-text';
import { connectHealth } from '../../services/health/health-connection';
import { refreshHealthDays, type HealthReadStatus } from '../../services/health/health-days';
import { useApp } from '../use-app';
import { useJournalQuery } from '../use-journal-query';
import { useSetting } from '../use-settings';
import { useToday } from '../use-time';

interface ReadState {
  isReading: boolean;
  problem: HealthProblem | null;
}

async function findProblem(read: Promise<HealthReadStatus>): Promise<HealthProblem | null> {
  try {
    const status = await read;
    return status === 'ready' || status === 'skipped' ? null : status;
  } catch (error) {
    console.warn('health read failed', error);
    return 'failed';
  }
}

/** `problem` is the result of this component's last `connectSource` or `refreshDays`. */
export function useHealthConnection() {
  const app = useApp();
  const isConnected = useSetting('healthConnected');
  const [{ isReading, problem }, setState] = useState<ReadState>({
    isReading: false,
    problem: null,
  });

  const runRead = useCallback(async (read: Promise<HealthReadStatus>) => {
    setState((state) => ({ ...state, isReading: true }));
    setState({ isReading: false, problem: await findProblem(read) });
  }, []);
  const refreshDays = useCallback(() => void runRead(refreshHealthDays(app)), [app, runRead]);
  const connectSource = () => void runRead(connectHealth(app));

  return { isConnected, isReading, problem, connectSource, refreshDays };
}

/** Shows the stored days at once, and reads the health store on mount and after connecting. */
export function useHealthComparison() {
  const connection = useHealthConnection();
  const { isConnected, refreshDays } = connection;
  const today = useToday();
  const query = useJournalQuery(listHealthDays);

  useEffect(() => {
    if (isConnected) refreshDays();
  }, [isConnected, refreshDays]);

  const comparison = isConnected && query.data ? buildHealthComparison(query.data, today) : null;
  return { ...connection, query, comparison };
}
