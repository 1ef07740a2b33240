import { z } from 'zod';

export const latSchema = z.coerce.number().min(-90).max(90);
export const lonSchema = z.coerce.number().min(-180).max(180);
export const apiKeySchema = z.string().min(1);
