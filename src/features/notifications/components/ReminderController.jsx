import { usePermissionPrompt } from '../hooks/usePermissionPrompt';
import { useReminders } from '../hooks/useReminders';
import { useReminderTap } from '../hooks/useReminderTap';
import { useSeenReminders } from '../hooks/useSeenReminders';

/** Runs the reminders. It is a component, so that its updates do not re-render the navigator. */
export default function ReminderController() {
  const plan = useReminders();
  useSeenReminders(plan);
  usePermissionPrompt();
  useReminderTap();

  return null;
}
