import { hex as contrast } from 'wcag-contrast';
import { darkTheme, lightTheme } from '../src';

const pairs = (fronts, backs) => fronts.flatMap((front) => backs.map((back) => [front, back]));

const TEXT = [
  ...pairs(['ink', 'soft', 'brand', 'danger'], ['page', 'card', 'tint']),
  ['onAction', 'action'],
  ['page', 'danger'],
  ['barSelected', 'tint'],
];
const CONTROLS = [...pairs(['edge'], ['page', 'card']), ['bar', 'tint']];

describe.each([lightTheme, darkTheme])('$scheme', ({ colors }) => {
  test.each(TEXT)('%s text on %s reaches 4.5:1', (front, back) => {
    expect(contrast(colors[front], colors[back])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CONTROLS)('%s on %s reaches 3:1', (front, back) => {
    expect(contrast(colors[front], colors[back])).toBeGreaterThanOrEqual(3);
  });

  test('only the divider’s colour is in no pair', () => {
    const checked = [...TEXT, ...CONTROLS].flat();
    expect(Object.keys(colors).filter((name) => !checked.includes(name))).toEqual(['line']);
  });
});
