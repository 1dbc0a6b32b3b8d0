import type { Position } from '@pedalane/core';

import { OsmFixture } from './osmFixture';
import { addStreet, createAddressTags } from './searchFixtures';

interface SearchCity extends Position {
  name: string;
  /** The house numbers of each street. No address has `addr:city` or a postcode. */
  streets: Record<string, string[]>;
}

export const SEARCH_CITIES: SearchCity[] = [
  {
    name: 'Heidelberg',
    lat: 49.41,
    lng: 8.69,
    streets: {
      Römerstraße: ['47'],
      Römerweg: ['47'],
      'Breslauer Straße': ['10', '10e'],
      Kirchgasse: ['12-16', '3;5', '7 b'],
    },
  },
  {
    name: 'New York',
    lat: 40.75,
    lng: -73.99,
    streets: {
      '9th Avenue': ['682'],
      '682nd Avenue': ['9'],
      '4th Street': ['5'],
      '5th Street': ['4'],
      'Oak Street': ['20'],
      'Oak Avenue': ['21'],
      'Fair Oak Street': ['22'],
      'Oakland Street': ['23'],
      'Oat Street': ['24'],
      'Saint Marks Place': ['8'],
      "O'Brien Avenue": ['30'],
      'West 42nd Street': ['11'],
      'East 42nd Street': ['11'],
      'California Street': ['20'],
    },
  },
  {
    name: 'Washington',
    lat: 38.9,
    lng: -77.03,
    streets: {
      'K Street Northwest': ['1200'],
      'K Street Northeast': ['1200'],
      'E Street Northwest': ['1200'],
      'N Street Northwest': ['1200'],
    },
  },
  {
    name: 'Barcelona',
    lat: 41.39,
    lng: 2.16,
    streets: {
      "Carrer del Comte d'Urgell": ['127'],
      'Carrer de Mallorca': ['401'],
      'Passatge de Mallorca': ['401'],
      'Avinguda del Paral·lel': ['62'],
    },
  },
  {
    name: 'Paris',
    lat: 48.86,
    lng: 2.35,
    streets: { "Rue de l'Église": ['10', '10 bis'], 'Boulevard Saint-Michel': ['4'] },
  },
  {
    name: 'København',
    lat: 55.68,
    lng: 12.57,
    streets: { Nørrebrogade: ['58'], 'Sankt Annæ Plads': ['6'] },
  },
  {
    name: 'Amsterdam',
    lat: 52.37,
    lng: 4.89,
    streets: {
      Kalverstraat: ['92'],
      'Eerste Helmersstraat': ['17-H'],
      'Burgemeester de Vlugtlaan': ['125'],
    },
  },
  { name: 'Helsinki', lat: 60.17, lng: 24.94, streets: { Mannerheimintie: ['13'] } },
  {
    name: 'Warszawa',
    lat: 52.23,
    lng: 21.01,
    streets: { Marszałkowska: ['84/92'], 'Adama Mickiewicza': ['5'], 'Aleja 3 Maja': ['2', '3'] },
  },
  { name: 'Praha', lat: 50.08, lng: 14.42, streets: { 'Václavské náměstí': ['846/1'] } },
  {
    name: 'Milano',
    lat: 45.46,
    lng: 9.19,
    streets: { 'Via Giuseppe Verdi': ['2', '2/A'], "Corso Sant'Ambrogio": ['9'] },
  },
  { name: 'São Paulo', lat: -23.56, lng: -46.65, streets: { 'Avenida Paulista': ['1578'] } },
  {
    name: 'İstanbul',
    lat: 41.03,
    lng: 28.98,
    streets: { 'İstiklal Caddesi': ['8'], 'Balıkçı Sokağı': ['3'], '1453. Sokak': ['7'] },
  },
  {
    name: 'Αθήνα',
    lat: 37.98,
    lng: 23.73,
    streets: { Μητροπόλεως: ['15'], 'Λεωφόρος Αγίου Δημητρίου': ['40'] },
  },
  {
    name: 'Москва',
    lat: 55.75,
    lng: 37.62,
    streets: {
      'улица Большая Полянка': ['5', '5 к2'],
      'Пушкарёв переулок': ['3'],
      'бульвар Энтузиастов': ['2'],
      'шоссе Энтузиастов': ['2'],
    },
  },
  { name: '臺北市', lat: 25.03, lng: 121.56, streets: { 信義路五段: ['7'], 信義路四段: ['7'] } },
  {
    name: '서울',
    lat: 37.5,
    lng: 127.04,
    streets: { 테헤란로: ['152', '7'], 테헤란로7길: ['22'] },
  },
  {
    name: 'القاهرة',
    lat: 30.04,
    lng: 31.24,
    streets: { 'شارع التحرير': ['١٢'], 'شارع الجمهورية': ['5'] },
  },
  {
    name: 'กรุงเทพมหานคร',
    lat: 13.74,
    lng: 100.56,
    streets: { ถนนสุขุมวิท: ['88', '11'], 'ซอยสุขุมวิท 11': ['38/8'] },
  },
  { name: 'Hà Nội', lat: 21.03, lng: 105.85, streets: { 'Phố Lê Lợi': ['6'] } },
  {
    name: 'London',
    lat: 51.5,
    lng: -0.13,
    streets: { 'Downing Street': ['10', '1a', '2'], "King's Road": ['4'] },
  },
];

export function createCityFixture(
  { name, lat, lng, streets }: SearchCity,
  cityIndex: number,
): OsmFixture {
  const city = new OsmFixture({ lat, lng }, 1 + 1000 * cityIndex);
  city.addNode([0, -100], { place: 'city', name });
  for (const [row, [street, houseNumbers]] of Object.entries(streets).entries()) {
    addStreet(city, [0, 300 * row], street);
    for (const [column, houseNumber] of houseNumbers.entries()) {
      city.addNode([50 * column, 300 * row + 10], createAddressTags(street, houseNumber));
    }
  }
  return city;
}
