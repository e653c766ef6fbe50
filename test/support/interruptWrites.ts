/** Simulates a crash: every write after the first `writeCount` throws until the result is called. */
export function interruptWrites(keyValueStore, writeCount) {
  let remainingCount = writeCount;
  const spies = ['setString', 'removeKey'].map(methodName => {
    const writeKey = keyValueStore[methodName].bind(keyValueStore);
    return jest.spyOn(keyValueStore, methodName).mockImplementation((...parameters) => {
      if (remainingCount-- <= 0) {
        throw new Error(`the process ended after ${writeCount} writes`);
      }
      writeKey(...parameters);
    });
  });
  return () => spies.forEach(spy => spy.mockRestore());
}
