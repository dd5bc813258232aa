import { listCountries, matchesCountry } from './countries';

it.each(['emirates', 'UAE', 'الامارات', '+971', '٠٠٩٧١'])('finds only the United Arab Emirates for %s', (search) => {
  const matches = listCountries('SA', 'en').filter((country) => matchesCountry(country, search));

  expect(matches).toEqual(['AE']);
});

it('lists the selected country first', () => {
  expect(listCountries('EG', 'ar')[0]).toBe('EG');
});
