import { getChoiceOrder } from './shuffle';
import { getItem } from '../../tests/support/fixtures';

const listOrders = (questionId) =>
  Array.from({ length: 300 }, (_, seed) => getChoiceOrder(getItem(questionId), `${seed}`).join());

test('seeds produce all 24 orders of four choices', () => {
  expect(new Set(listOrders('Q-038')).size).toBe(24);
});

test('○ always precedes ×', () => {
  expect(new Set(listOrders('TF-001'))).toEqual(new Set(['0,1']));
});
