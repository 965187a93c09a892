// Imported here, because it registers Jest hooks, which cannot be done inside a test.
import '@testing-library/react-native';
import fs from 'node:fs';

const OPERATOR_SCREEN_PATHS = fs
  .readFileSync('src/navigation/OperatorNavigator.tsx', 'utf8')
  .match(/screens\/[\w/]+/g);

test('no operator screen is evaluated before the console is opened', async () => {
  const evaluatedPaths = [];
  for (const path of OPERATOR_SCREEN_PATHS) {
    jest.doMock(`../src/${path}`, () => {
      evaluatedPaths.push(path);
      return jest.requireActual(`../src/${path}`);
    });
  }
  const { createSignedInPhone, launchApp } = await import('./testPhone');

  await launchApp(await createSignedInPhone());
  expect(evaluatedPaths).toEqual([]);

  await import('../src/navigation/OperatorNavigator');
  expect(new Set(evaluatedPaths)).toEqual(new Set(OPERATOR_SCREEN_PATHS));
});
