import type { Schedule } from '@/core/domain/task-schedule';

/** The props of each control that edits a part of the schedule. */
export interface ScheduleProps {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}
