/** The Enrollment screen's params for a booking's child and center. */
export const enrollmentParams = ({ child_id, child_name, center }) => ({
  childId: child_id,
  childName: child_name,
  centerId: center.id,
  centerName: center.name,
});
