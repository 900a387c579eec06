import { findCenterSummaries } from './queries.js';

/** A licence number is typed, so its case and outer spaces do not count. */
export const licenceKey = (licenceNo) => licenceNo.trim().toUpperCase();

export async function centersByLicence(db) {
  const centers = await findCenterSummaries(db);
  return new Map(centers.map((center) => [licenceKey(center.licence_no), center]));
}

/** The centers with these licence numbers, or an error that names every unknown one. */
export async function requireCenters(db, licenceNos) {
  const known = await centersByLicence(db);
  const unknown = licenceNos.filter((licenceNo) => !known.has(licenceKey(licenceNo)));
  if (unknown.length > 0) {
    throw new Error(`No center has the licence number ${unknown.join(', ')}.`);
  }
  return [...new Set(licenceNos.map((licenceNo) => known.get(licenceKey(licenceNo))))];
}

export const requireCenter = async (db, licenceNo) => (await requireCenters(db, [licenceNo]))[0];
