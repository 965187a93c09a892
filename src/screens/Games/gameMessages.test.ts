import { parseGameMessage } from './gameMessages';

test.each([{ type: 'activity' }, { type: 'score', score: 0 }])('%j is accepted', message => {
  expect(parseGameMessage(JSON.stringify(message))).toEqual(message);
});

test.each([
  '',
  'null',
  '[]',
  '{"type":"xp","amount":50}',
  '{"type":"score"}',
  '{"type":"score","score":-1}',
  '{"type":"score","score":1.5}',
  '{"type":"score","score":1e30}',
])('%j is ignored', data => {
  expect(parseGameMessage(data)).toBeUndefined();
});
