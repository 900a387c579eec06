import { table } from '../../platform/database/index.js';

export const findSavedPlaces = (db, parent_id) =>
  db.all(table('saved_places').where({ parent_id }).orderBy('label'));

export const upsertSavedPlace = (db, place) =>
  db.get(
    table('saved_places')
      .insert(place)
      .onConflict(['parent_id', 'label'])
      .merge(['lat', 'lng'])
      .returning('*'),
  );

export const deleteSavedPlace = (db, parent_id, id) =>
  db.run(table('saved_places').where({ parent_id, id }).delete());
