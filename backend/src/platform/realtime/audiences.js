// Socket rooms. The server alone puts sockets in them.
export const audiences = {
  profile: (profileId) => `profile:${profileId}`,
  session: (tokenHash) => `session:${tokenHash}`,
  staff: (centerId) => `staff:${centerId}`,
  spotWatchers: (centerId) => `spots:${centerId}`,
};
