import type {Job} from './runtime/FunctionFactory';

export const SCHEDULED_JOBS: Record<string, {schedule: string; job: Job}> = {};
