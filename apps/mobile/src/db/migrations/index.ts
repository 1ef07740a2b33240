import { ALERT_LOG_TABLE } from './format-1/alert-log';
import { HEALTH_DAYS_TABLE } from './format-1/health-days';
import { JOURNAL_TABLES } from './format-1/journal';
import { READINGS_TABLE } from './format-1/readings';

/** The script at index n takes the format from version n to n + 1. Never edit a released script. */
export const MIGRATIONS = [JOURNAL_TABLES + READINGS_TABLE + HEALTH_DAYS_TABLE + ALERT_LOG_TABLE];
