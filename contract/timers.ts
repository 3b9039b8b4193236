import { z } from 'zod';

export const MAX_TIMER_MINUTES = 24 * 60;

/** Zero disables the timer. */
export const timerMinutesSchema = z.int().min(0).max(MAX_TIMER_MINUTES);

export const statusTimersSchema = z.object({
  available: timerMinutesSchema,
  dispatched: timerMinutesSchema,
  enroute: timerMinutesSchema,
  onscene: timerMinutesSchema,
  outofservice: timerMinutesSchema,
});
export type StatusTimers = z.infer<typeof statusTimersSchema>;

export const DEFAULT_STATUS_TIMERS: StatusTimers = {
  available: 0,
  dispatched: 3,
  enroute: 15,
  onscene: 10,
  outofservice: 0,
};

export const statusTimerSchema = z.object({
  statusChangedAt: z.string(),
  timerMinutes: z.int(),
  /** The latest check-in since `statusChangedAt`. A check-in restarts the timer. */
  checkedInAt: z.string().nullable(),
});
export type StatusTimer = z.infer<typeof statusTimerSchema>;
