import { regions, startingRegion } from '../../src/rules/regions';

test('regions come with their calling codes', () => {
  expect(regions()).toContainEqual({ code: 'JP', callingCode: '81' });
});

describe('the starting region', () => {
  test.each([
    ['is the first candidate', ['FR', 'DE'], 'FR'],
    ['is read in any letter case', ['gb'], 'GB'],
    ['skips candidates without a numbering plan', [null, '', '419', 'AQ', 'MX'], 'MX'],
    ['is the US when no candidate will do', [null], 'US'],
  ])('%s', (_, candidates, region) => {
    expect(startingRegion(candidates)).toBe(region);
  });
});
