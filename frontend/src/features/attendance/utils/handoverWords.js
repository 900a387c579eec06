import { OFFLINE } from '../../../api/failures';

export const HANDOVERS = {
  'check-in': {
    title: 'Check in',
    question: 'Who is dropping off?',
    field: 'dropped_off_by',
    offline: 'Reconnect to check in',
  },
  'check-out': {
    title: 'Check out',
    question: 'Who is collecting?',
    field: 'collected_by',
    offline: 'Reconnect to check out',
  },
};

/** A handover's failure, in the front desk's words if it is for lack of a connection. */
export const atTheDesk = (error, action) =>
  error?.code === OFFLINE.code ? { ...error, message: HANDOVERS[action].offline } : error;

/** The icon and words of a recorded handover. */
export function describeHandover({ kind, person_name, staff_name, override_reason }) {
  const isArrival = kind === 'check_in';
  const override = override_reason ? ` ID checked. Override: ${override_reason}` : '';
  return {
    icon: isArrival ? 'enter-outline' : 'exit-outline',
    title: `${isArrival ? 'Dropped off' : 'Picked up'} by ${person_name}`,
    detail: `Recorded by ${staff_name || 'a staff member'}.${override}`,
  };
}
