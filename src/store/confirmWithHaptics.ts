import type { Session } from '../lib/connection/Session';
import type { DeviceServices } from '../services/DeviceServices';

/** Gives one haptic for the outcome of each write of `session`, a job counting as one write. */
export function confirmWithHaptics(
  session: Session,
  triggerHaptic: DeviceServices['triggerHaptic'],
): void {
  session.writes.subscribe(({ status }) => {
    if (status === 'running') return;
    const isSuccess = status === 'applied' || status === 'unchanged';
    triggerHaptic(isSuccess ? 'success' : 'failure');
  });
}
