import { findNearestCity, searchCities, type City } from '@catkin/core/cities';
import { describe, expect, test } from 'vitest';

import index from '../../apps/mobile/src/data/cities.json';

function formatLabel(city: City): string {
  return `${city.name}, ${city.stateCode ?? city.countryName}`;
}

function searchLabels(query: string, limit = 8): string[] {
  return searchCities(index, query, limit).map(formatLabel);
}

describe('searchCities on the bundled list', () => {
  test.each([
    ['reykjavik', 'Reykjavík, Iceland'],
    ['lodz', 'Łódź, Poland'],
    ['ŁÓDŹ', 'Łódź, Poland'],
    ['sao paulo', 'São Paulo, Brazil'],
    ['canon city', 'Cañon City, CO'],
    ['st louis', 'St. Louis, MO'],
    ['St. Louis', 'St. Louis, MO'],
    ['saint louis', 'St. Louis, MO'],
    ['st paul', 'Saint Paul, MN'],
    ['winston salem', 'Winston-Salem, NC'],
    ['ft worth', 'Fort Worth, TX'],
    ['Portland', 'Portland, OR'],
    ['portland, me', 'Portland, ME'],
    ['portland maine', 'Portland, ME'],
    ['portland mai', 'Portland, ME'],
    ['austin tx', 'Austin, TX'],
    ['austin mn', 'Austin, MN'],
    ['Austin, TX 78701, USA', 'Austin, TX'],
    ['jackson mi', 'Jackson, MI'],
    ['billings mt', 'Billings, MT'],
    ['paris france', 'Paris, France'],
    ['paris texas', 'Paris, TX'],
    ['london uk', 'London, United Kingdom'],
    ['Toronto, Ontario', 'Toronto, Canada'],
    ['nyc', 'New York City, NY'],
    ['new york, ny', 'New York City, NY'],
    ['Washington, D.C.', 'Washington, DC'],
    ['cologne', 'Köln, Germany'],
    ['  SAN   antonio ', 'San Antonio, TX'],
    ['coeur d’alene', "Coeur d'Alene, ID"],
    ["coeur d'alene", "Coeur d'Alene, ID"],
    ['o fallon mo', "O'Fallon, MO"],
    ['angeles ca', 'Los Angeles, CA'],
    ['seat', 'Seattle, WA'],
  ])('returns the intended city first for "%s"', (query, expected) => {
    expect(searchLabels(query)[0]).toBe(expected);
  });

  test('reads a trailing "st" as both an abbreviation and a prefix', () => {
    expect(searchLabels('st')).toEqual(
      expect.arrayContaining(['Saint Petersburg, Russia', 'Stockholm, Sweden']),
    );
  });

  test('distinguishes cities of one name by state or country', () => {
    const labels = searchLabels('springfield', 20);

    expect(new Set(labels).size).toBe(20);
  });

  test.each(['', '   ', ', .', '東京', 'zzzzzz', 'a '.repeat(1000)])(
    'returns no city for unmatched query %#',
    (query) => {
      expect(searchLabels(query)).toEqual([]);
    },
  );

  test('returns rounded coordinates and the time zone', () => {
    expect(searchCities(index, 'austin', 1)).toEqual([
      {
        name: 'Austin',
        stateCode: 'TX',
        countryCode: 'US',
        countryName: 'United States',
        lat: 30.27,
        lon: -97.74,
        timezone: 'America/Chicago',
      },
    ]);
  });

  test.each([
    ['el paso', 'America/Denver'],
    ['pensacola', 'America/Chicago'],
    ['phoenix', 'America/Phoenix'],
    ['reykjavik', 'Atlantic/Reykjavik'],
  ])('gives %s the time zone %s', (query, expected) => {
    expect(searchCities(index, query, 1)[0]?.timezone).toBe(expected);
  });
});

describe('findNearestCity on the bundled list', () => {
  test.each([
    [30.28, -97.73, 'Austin, TX'],
    [64.1, -21.8, 'Reykjavík, Iceland'],
    [-18.1, -179.99, 'Suva, Fiji'],
  ])('labels lat %d, lon %d as %s', (lat, lon, expected) => {
    expect(formatLabel(findNearestCity(index, { lat, lon }))).toBe(expected);
  });
});
