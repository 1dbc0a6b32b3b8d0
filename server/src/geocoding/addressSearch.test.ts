import { beforeAll, describe, expect, it } from 'vitest';

import { createCityFixture, SEARCH_CITIES } from '../../test/searchCities';
import { createSearchTarget } from '../../test/searchFixtures';

let target;
beforeAll(async () => {
  target = await createSearchTarget(SEARCH_CITIES.map(createCityFixture));
  return target.drop;
});

const CASES_BY_VARIANT = {
  'as locals write it': [
    'Römerstraße 47',
    '682 9th Avenue',
    '9 682nd Avenue',
    '4 5th Street',
    '5 4th Street',
    'Carrer de Mallorca, 401',
    "10 bis Rue de l'Église",
    "10 Rue de l'Église",
    'Avenida Paulista, 1578',
    'Václavské náměstí 846/1',
    'Μητροπόλεως 15',
    'улица Большая Полянка, 5 к2',
    '信義路五段7號',
    '테헤란로 152',
    '테헤란로7길 22',
    '38/8 ซอยสุขุมวิท 11',
    'Aleja 3 Maja 2',
    'Aleja 3 Maja 3',
    'Via Giuseppe Verdi 2/A',
  ].map((label) => [label, label]),
  'in any word order': [
    ['47 Römerstraße', 'Römerstraße 47'],
    ['9th Avenue 682', '682 9th Avenue'],
    ['Полянка Большая улица 5', 'улица Большая Полянка, 5'],
    ['Heidelberg 47 Römerstraße', 'Römerstraße 47'],
  ],
  'with a city, postcode, state or country that its tags lack': [
    ['Römerstraße 47, 69115 Heidelberg, Baden-Württemberg, Deutschland', 'Römerstraße 47'],
    ['1200 K St NW, Washington, DC 20005, USA', '1200 K Street Northwest'],
    ['10 Downing St, London SW1A 2AA', '10 Downing Street'],
    ['SW1A 2AA 10 Downing Street', '10 Downing Street'],
    ['서울특별시 강남구 테헤란로 7길 22', '테헤란로7길 22'],
    ['88 ถ.สุขุมวิท แขวงคลองเตย กรุงเทพฯ 10110', '88 ถนนสุขุมวิท'],
    ['Av. Paulista, nº 1578 - Bela Vista, São Paulo - SP, 01310-200', 'Avenida Paulista, 1578'],
    ['København SV Nørrebrogade 58', 'Nørrebrogade 58'],
    ['20 Oak Street, California', '20 Oak Street'],
    ['Kalverstraat 92, 1012 PH Amsterdam', 'Kalverstraat 92'],
    ['Россия, г. Москва, Пушкарёв пер., д. 3', 'Пушкарёв переулок, 3'],
    ['110台北市信義區信義路五段7號', '信義路五段7號'],
  ],
  'in any letter case': [
    ['RÖMERSTRASSE 47', 'Römerstraße 47'],
    ['istiklal caddesi 8', 'İstiklal Caddesi 8'],
    ['BALIKÇI SOKAĞI 3', 'Balıkçı Sokağı 3'],
    ['ΜΗΤΡΟΠΟΛΕΩΣ 15', 'Μητροπόλεως 15'],
  ],
  'without accents or in another script': [
    ['Romerstrasse 47', 'Römerstraße 47'],
    ['Roemerstr. 47', 'Römerstraße 47'],
    ['Ro\u0308merstraße 47', 'Römerstraße 47'],
    ['Norrebrogade 58', 'Nørrebrogade 58'],
    ['Noerrebrogade 58', 'Nørrebrogade 58'],
    ['Marszalkowska 84/92', 'Marszałkowska 84/92'],
    ['6 Le Loi', '6 Phố Lê Lợi'],
    ['5 ش الجمهوريه', 'شارع الجمهورية 5'],
    ['Parallel 62', 'Avinguda del Paral·lel, 62'],
    ['Пушкарев 3', 'Пушкарёв переулок, 3'],
    ['Bolshaya Polyanka 5 k2', 'улица Большая Полянка, 5 к2'],
    ['Mitropoleos 15', 'Μητροπόλεως 15'],
    ['信義路５段７号', '信義路五段7號'],
    ['التحرير 12', 'شارع التحرير ١٢'],
  ],
  'with its house number in another form': [
    ['Breslauer Straße 10', 'Breslauer Straße 10'],
    ['Breslauer Straße 10e', 'Breslauer Straße 10e'],
    ['Breslauer Straße 10 e', 'Breslauer Straße 10e'],
    ['10 E Breslauer Straße', 'Breslauer Straße 10e'],
    ['Kirchgasse 7b', 'Kirchgasse 7 b'],
    ['Kirchgasse 12 - 16', 'Kirchgasse 12-16'],
    ['Kirchgasse 14', 'Kirchgasse 12-16'],
    ['Via Verdi 2a', 'Via Giuseppe Verdi 2/A'],
    ['Flat 2, 10 Downing Street', '10 Downing Street'],
    ['10 Downing Street #2', '10 Downing Street'],
    ['Kirchgasse 5', 'Kirchgasse 5'],
    ["10bis rue de l'Eglise", "10 bis Rue de l'Église"],
    ['Václavské náměstí 1', 'Václavské náměstí 846/1'],
    ['Большая Полянка 5к2', 'улица Большая Полянка, 5 к2'],
    ['Большая Полянка 5 корпус 2', 'улица Большая Полянка, 5 к2'],
  ],
  abbreviated: [
    ['682 Ninth Ave', '682 9th Avenue'],
    ['8 St Marks Pl', '8 Saint Marks Place'],
    ['11 W 42nd St', '11 West 42nd Street'],
    ['11 E 42 St', '11 East 42nd Street'],
    ['1200 K St NE', '1200 K Street Northeast'],
    ['1200 K St. N.W.', '1200 K Street Northwest'],
    ['1200 E St NW', '1200 E Street Northwest'],
    ['1200 N St NW', '1200 N Street Northwest'],
    ['C/ Mallorca 401', 'Carrer de Mallorca, 401'],
    ['Calle Mallorca 401', 'Carrer de Mallorca, 401'],
    ['Ptge. Mallorca 401', 'Passatge de Mallorca, 401'],
    ['4 bd St-Michel', '4 Boulevard Saint-Michel'],
    ['Breslauerstr. 10', 'Breslauer Straße 10'],
    ['Skt. Annæ Pl. 6', 'Sankt Annæ Plads 6'],
    ['1e Helmersstraat 17h', 'Eerste Helmersstraat 17-H'],
    ['Burg. de Vlugtlaan 125', 'Burgemeester de Vlugtlaan 125'],
    ['C.so S. Ambrogio 9', "Corso Sant'Ambrogio 9"],
    ['4 Kings Rd', "4 King's Road"],
    ['ul. A. Mickiewicza 5', 'Adama Mickiewicza 5'],
    ['1453 Sk. No:7', '1453. Sokak 7'],
    ['Λεωφ. Αγ. Δημητρίου 40', 'Λεωφόρος Αγίου Δημητρίου 40'],
    ['Kalverstr 92', 'Kalverstraat 92'],
    ['ul. Marszałkowska 84', 'Marszałkowska 84/92'],
    ['İstiklal Cd. No:8', 'İstiklal Caddesi 8'],
    ['ул. Б. Полянка 5', 'улица Большая Полянка, 5'],
    ['б-р Энтузиастов 2', 'бульвар Энтузиастов, 2'],
    ['ш. Энтузиастов 2', 'шоссе Энтузиастов, 2'],
  ],
  'without the street type': [
    ['Breslauer 10', 'Breslauer Straße 10'],
    ['Kalver 92', 'Kalverstraat 92'],
    ['Mannerheimin 13', 'Mannerheimintie 13'],
    ['Urgell 127', "Carrer del Comte d'Urgell, 127"],
    ['Verdi 2', 'Via Giuseppe Verdi 2'],
    ['9 682nd', '9 682nd Avenue'],
  ],
  'with one typo': [
    ['Römrestraße 47', 'Römerstraße 47'],
    ['Tömerstraße 47', 'Römerstraße 47'],
    ['ömerstraße 47', 'Römerstraße 47'],
    ['Römerstrae 47', 'Römerstraße 47'],
    ['20 Oka Street', '20 Oak Street'],
    ['20 Ok Street', '20 Oak Street'],
    ['20 Pak St', '20 Oak Street'],
    ['20 Oak Streeet', '20 Oak Street'],
    ['20 OakStreet', '20 Oak Street'],
    ['30 OBrien Ave', "30 O'Brien Avenue"],
    ['Carrer de Malorca 401, Barcelona, Catalunya', 'Carrer de Mallorca, 401'],
    ['Пущкарёв переулок 3', 'Пушкарёв переулок, 3'],
  ],
};

describe.each(Object.entries(CASES_BY_VARIANT))('an address %s', (_variant, cases) => {
  it.each(cases)('"%s" finds "%s" first', async (query, expectedLabel) => {
    const [result] = await target.findResults(query);

    expect(result).toMatchObject({ label: expectedLabel, resultType: 'address' });
  });
});

describe('an unknown house number', () => {
  it.each([
    ['no street', 99],
    ['a street of another type', 21],
    ['a street with a further word', 22],
    ['a street with a longer name', 23],
    ['a street one typo away', 24],
  ])('falls back to the typed street when %s has it', async (_description, number) => {
    const [result] = await target.findResults(`${number} Oak Street`);

    expect(result).toMatchObject({ label: 'Oak Street', resultType: 'street' });
  });
});

describe('a street that is being typed', () => {
  const streets = SEARCH_CITIES.flatMap((city) => Object.keys(city.streets));
  const cases = [
    ...streets.map((street) => [street, street]),
    ['Roemerstrasse', 'Römerstraße'],
    ['Römer Straße', 'Römerstraße'],
    ['Breslauerstraße', 'Breslauer Straße'],
    ['St Marks Place', 'Saint Marks Place'],
    ['Oak Street, New York', 'Oak Street'],
  ];

  it.each(cases)('every prefix of "%s" lists "%s"', async (query, street) => {
    for (let length = 3; length <= query.length; length++) {
      const prefix = query.slice(0, length);

      expect(await target.findLabels(prefix), prefix).toContain(street);
    }
  });
});
