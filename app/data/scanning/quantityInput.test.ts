import { evaluateQuantity } from './quantityInput';

test.each([
  ['600', 600],
  ['007', 7],
  ['25×24', 600],
  ['2×3×4', 24],
  ['999999', 999_999],
])('evaluates %s as %d', (expression, quantity) => {
  expect(evaluateQuantity(expression)).toEqual({ quantity, error: null });
});

test.each([
  ['', /Enter a quantity/],
  ['0', /at least 1/],
  ['25×0', /at least 1/],
  ['2.5', /whole number/],
  ['2.5×4', /whole number/],
  ['1.000', /whole number/],
  ['25×', /each side/],
  ['×24', /each side/],
  ['1000000', /at most 999,999/],
  ['1000×1000', /at most 999,999/],
])('refuses "%s" with the reason', (expression, errorPattern) => {
  expect(evaluateQuantity(expression)).toEqual({
    quantity: null,
    error: expect.stringMatching(errorPattern),
  });
});
