// Answers each path that the server sends, and ends when the server lets go or dies.
process.on('disconnect', () => process.exit());
// A signal to the whole group must leave it to the server to finish the uploads in flight.
process.on('SIGTERM', () => {}).on('SIGINT', () => {});

const pictures = import('./pictures.js');

process.on('message', async (path) => {
  const answer = await (await pictures).toStoredPhoto(path);
  // A picture's bytes lie outside the heap, so dozens would pile up before V8 collected any.
  process.send(answer, () => globalThis.gc({ type: 'minor' }));
});
