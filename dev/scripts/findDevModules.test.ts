import { findDevModules } from './findDevModules';

test.each(['dev/fakes/FakeClock.ts', 'test/support/renderApp.tsx', 'src/domain/units.test.ts'])(
  'reports %s',
  modulePath => {
    expect(findDevModules([`/app/${modulePath}`], '/app')).toEqual([modulePath]);
  },
);

test('ignores a dev directory above the repository or inside a package', () => {
  const modulePaths = ['/dev/app/index.js', '/dev/app/node_modules/library/dev/index.js'];

  expect(findDevModules(modulePaths, '/dev/app')).toEqual([]);
});
