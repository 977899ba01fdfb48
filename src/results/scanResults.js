/** Calls `onRows` with each chunk of a session's results, which it downloads if they are absent. */
export const scanResults = async ({ database, syncEngine }, sessionId, onRows, options) => {
  // A pull can replace the revision between the download and the scan.
  while (!(await database.scanResults(sessionId, onRows, options))) {
    await syncEngine.downloadResults(sessionId, { signal: options.signal });
  }
};
