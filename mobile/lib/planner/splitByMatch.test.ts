import { splitByMatch } from './splitByMatch';

it.each([
  ['Ferry Building', 'ferr', '[Ferr]y Building'],
  ['290 Valencia Street', 'st valencia 290', '[290] [Valencia] [St]reet'],
  ['Römerstraße 47', 'ROMERSTRASS', '[Römerstraß]e 47'],
  ['Nørrebrogade', 'norre', '[Nørre]brogade'],
  ['Тверская улица', 'твер', '[Твер]ская улица'],
  ["Carrer d'Aragó", 'arago', "Carrer d'[Aragó]"],
  ['Market Street', 'ark', 'Market Street'],
  ['Market (East)', '(.*[', 'Market (East)'],
  ['Market Street', '', 'Market Street'],
])('marks "%s" for the query "%s"', (label, query, expected) => {
  const parts = splitByMatch(label, query);

  expect(parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(expected);
});
