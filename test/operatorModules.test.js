// Imported here, because it registers Jest hooks, which cannot be done inside a test.
import '@testing-library/react-native';
import fs from 'node:fs';

import { createSignedInPhone } from './testPhone';

const OPERATOR_SCREEN_PATHS = fs
  .readFileSync('src/navigation/OperatorNavigator.tsx', 'utf8')
  .match(/screens\/[\w/]+/g);

const evaluatedPaths = new Set();

beforeAll(() => {
  for (const path of OPERATOR_SCREEN_PATHS) {
    jest.doMock(`../src/${path}`, () => {
      evaluatedPaths.add(path);
      return jest.requireActual(`../src/${path}`);
    });
  }
});

// A module is evaluated once per test file, so this test has to run first.
test("a player's launch evaluates no operator screen", async () => {
  const { launchApp } = await import('./appSteps');

  await launchApp(await createSignedInPhone());

  expect(evaluatedPaths).toEqual(new Set());
});

test("the console's navigator evaluates every operator screen", async () => {
  await import('../src/navigation/OperatorNavigator');

  expect(evaluatedPaths).toEqual(new Set(OPERATOR_SCREEN_PATHS));
});
