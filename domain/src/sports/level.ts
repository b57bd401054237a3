import {z} from 'zod';

export const LEVELS = ['beginner', 'intermediate', 'advanced', 'expert'] as const;
export const levelSchema = z.enum(LEVELS, 'required');
export type Level = z.infer<typeof levelSchema>;
