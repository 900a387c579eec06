import { FORMATS } from '../../platform/http/shapes.js';
import { audiences } from '../../platform/realtime/audiences.js';

/** Tells the parents who are looking at a center to ask again. The event says nothing else. */
export const announceSpots = ({ db, realtime }, centerId) =>
  db.afterCommit(() => realtime.nudge(audiences.spotWatchers(centerId), 'spots:changed'));

/** `spots:watch` takes `{center_id}`. A socket watches one center, or with no id, none. */
export function listenForSpotWatchers(socket) {
  let watched = null;
  socket.on('spots:watch', (request, acknowledge) => {
    if (watched) socket.leave(watched);
    const id = request?.center_id;
    const isId = typeof id === 'string' && FORMATS.uuid.validate.test(id);
    watched = isId ? audiences.spotWatchers(id) : null;
    if (watched) socket.join(watched);
    if (typeof acknowledge === 'function') acknowledge();
  });
}
