import { FakeApp } from '../../dev/fakes/FakeApp';
import { startRecording } from '../support/liveActions';
import { listMapPaths } from '../support/mapActions';
import { advanceTime } from '../support/renderApp';

test.each([
  ['the base map never loads its tiles', () => null],
  ['the build has no Maps key', null],
])('shows the boundary and cells on the grid within 1 s when %s', async (_, GoogleMap) => {
  await startRecording({}, new FakeApp({ platform: { GoogleMap } }));

  await advanceTime(1000);

  expect(listMapPaths('mapGrid')).toHaveLength(1);
  expect(listMapPaths('lotOutline')).toHaveLength(1);
  expect(listMapPaths('cellPath')).not.toEqual([]);
});
