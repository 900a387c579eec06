import { liveEvents } from '../../../api/liveEvents';
import { serverNow } from '../../../api/serverClock';
import { selectProfile } from '../../../redux/sessionSlice';
import { noticesApi } from '../api/noticesApi';
import { wordsOf } from '../notices';
import { phoneAlerts } from './phoneAlerts';

/** The in-process event by which a notice reaches the app's banner. */
export const SHOW_NOTICE = 'notice:show';

// iOS refuses a time that has passed, and the open app shows such a reminder itself.
const SOONEST_MS = 2000;

const selectPreferences = noticesApi.endpoints.preferences.select();

const alertId = ({ kind, booking_id }) => `${kind} ${booking_id}`;

// One change of the phone's schedule at a time, so that an old list never lands after a new one.
let lastChange = Promise.resolve();

function inTurn(change) {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

/**
 * The local push service. It stores the phone's token, shows a notice that is due in the app and,
 * with permission, has the phone show a reminder that is still to come. No vendor is involved.
 */
export class PushService {
  constructor(store) {
    this.store = store;
  }

  /** Whether a notice can show outside the app. */
  async canNotify() {
    return (await phoneAlerts.permission()) === 'granted';
  }

  /** Stores the token if there is permission, which it first asks for unless told not to. */
  async register({ ask = true } = {}) {
    if (ask && (await phoneAlerts.permission()) === 'askable') await phoneAlerts.askPermission();
    if (!(await this.canNotify())) return;
    this.store.dispatch(noticesApi.util.invalidateTags(['Reminders']));
    // Reminders need no token, and with no network an iPhone never answers.
    phoneAlerts.pushToken().then((token) => token && this.storeToken(token));
  }

  async unregister() {
    if (await this.canNotify()) await this.storeToken(null);
  }

  storeToken(token) {
    return this.store.dispatch(noticesApi.endpoints.setPushToken.initiate(token, { track: false }));
  }

  isWanted(profileId, kind) {
    const state = this.store.getState();
    return (
      selectProfile(state)?.id === profileId && selectPreferences(state).data?.[kind] !== false
    );
  }

  /** Shows a notice at `payload.due_at`, or at once if it has none. */
  async send(profileId, kind, payload) {
    if (!this.isWanted(profileId, kind)) return;
    const notice = { ...payload, kind };
    if (!notice.due_at) return liveEvents.emit(SHOW_NOTICE, notice);
    const waitMs = Date.parse(notice.due_at) - serverNow();
    if (waitMs < SOONEST_MS || !(await this.canNotify())) return;
    // A lock screen is public, so it does not name the child.
    const { title, body } = wordsOf({ ...notice, child_name: null });
    const data = { kind, booking_id: notice.booking_id };
    await phoneAlerts.schedule({ id: alertId(notice), at: Date.now() + waitMs, title, body, data });
  }

  /** Makes the phone's schedule these reminders and no others. */
  keepScheduled(profileId, reminders) {
    return inTurn(async () => {
      const wanted = reminders.filter(({ kind }) => this.isWanted(profileId, kind));
      const ids = wanted.map(alertId);
      for (const id of await phoneAlerts.scheduledIds()) {
        if (!ids.includes(id)) await phoneAlerts.withdraw(id);
      }
      for (const reminder of wanted) await this.send(profileId, reminder.kind, reminder);
    });
  }

  /** Leaves nothing of an account in the phone's schedule or its list. */
  async withdrawAll() {
    await this.keepScheduled(null, []);
    await phoneAlerts.dismissShown();
  }
}
