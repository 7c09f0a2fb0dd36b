import { randomUUID } from 'node:crypto';

import { foldText } from '@combat/domain';
import { saveImportedVenues } from '@combat/server/modules/venues';
import { kebabCase } from 'es-toolkit';
import { sql } from 'kysely';

import type { DemoSeed } from './demo-seed';

type DemoVenue = [name: string, addressLine: string, postcode: string, lat: number, lng: number];

/** The bars are fictional. */
const VENUES_BY_CITY: Record<string, DemoVenue[]> = {
  Lisbon: [
    ['O Octógono', 'Rua de São Paulo 84', '1200-429', 38.7079, -9.1452],
    ['Tasca do Nocaute', 'Rua dos Fanqueiros 210', '1100-232', 38.7122, -9.1363],
    ['The Corner Stool', 'Avenida Almirante Reis 61', '1150-011', 38.7262, -9.135],
    ['Doca Cinco', 'Doca de Santo Amaro 5', '1350-353', 38.6996, -9.1773],
    ['Quinto Assalto', 'Alameda dos Oceanos 45', '1990-203', 38.7636, -9.0972],
    ['Maré Alta Sports Bar', 'Avenida de Brasília 120', '1400-038', 38.6938, -9.2094],
  ],
  Warsaw: [
    ['Piąta Runda', 'Nowy Świat 27', '00-029', 52.2329, 21.0193],
    ['Narożnik', 'Poznańska 12', '00-680', 52.2246, 21.0134],
    ['Browar Gong', 'Ząbkowska 30', '03-735', 52.2541, 21.0442],
    ['Klincz Pub', 'Puławska 99', '02-595', 52.1957, 21.0243],
  ],
  London: [
    ['The Southpaw Arms', '41 Whitehall', 'SW1A 2BX', 51.5063, -0.1272],
    ['The Title Belt', '18 Rivington Street', 'EC2A 3DU', 51.5261, -0.0819],
    ['Hook & Uppercut', '77 Chalk Farm Road', 'NW1 8AN', 51.5434, -0.1502],
    ['The Final Bell', '132 Clapham High Street', 'SW4 7UH', 51.4627, -0.1351],
  ],
  Manchester: [['The Cutman', '56 Oldham Street', 'M4 1LE', 53.4834, -2.2346]],
  Berlin: [
    ['Käfig Kneipe', 'Oranienstraße 48', '10969', 52.5032, 13.4131],
    ['Zur Roten Ecke', 'Invalidenstraße 16', '10115', 52.5319, 13.3905],
    ['Ringglocke', 'Simon-Dach-Straße 9', '10245', 52.5105, 13.4567],
  ],
  'New York': [
    ['Split Decision', '212 West 29th Street', '10001', 40.7481, -73.9938],
    ['The Weigh-In', '95 Avenue A', '10009', 40.7257, -73.9839],
    ['Cageside Tavern', '301 Bedford Avenue', '11211', 40.7137, -73.9618],
    ['Ten Count', '31-18 Broadway', '11106', 40.7616, -73.9249],
  ],
  'Las Vegas': [['Main Event Lounge', '620 Fremont Street', '89101', 36.1684, -115.1388]],
  'Los Angeles': [['Walkout', '1840 Sunset Boulevard', '90026', 34.0774, -118.2611]],
  Toronto: [['The Scorecard', '488 King Street West', 'M5V 1L7', 43.6452, -79.3967]],
  Dublin: [['The Standing Eight', '23 Camden Street', 'D02 T275', 53.3357, -6.2653]],
  Paris: [['Le Coin Bleu', '64 Rue Oberkampf', '75011', 48.8649, 2.3748]],
  Amsterdam: [['Café Lowkick', 'Overtoom 150', '1054 HN', 52.3627, 4.8722]],
  Madrid: [['La Jaula', 'Calle de la Palma 39', '28004', 40.4265, -3.7046]],
  'São Paulo': [['Bar do Mata-Leão', 'Rua Aspicuelta 410', '05433-011', -23.5568, -46.6897]],
  Sydney: [['The Ground & Pound', '250 Crown Street', '2010', -33.8788, 151.2154]],
  Tokyo: [['Ippon Stand', '2-14-8 Dogenzaka', '150-0043', 35.6585, 139.6969]],
};

/** The bars show most of the events that this start has added; each leaves out a different few. */
export async function seedVenues(
  { transaction, isFirstRun }: DemoSeed,
  newEventIds: string[],
): Promise<void> {
  if (isFirstRun) {
    const venues = Object.entries(VENUES_BY_CITY).flatMap(([city, cityVenues]) =>
      cityVenues.map(([name, addressLine, postcode, lat, lng]) => ({
        id: randomUUID(),
        externalId: `demo-${kebabCase(foldText(name))}`,
        name,
        addressLine,
        postcode,
        city,
        lat,
        lng,
      })),
    );
    await saveImportedVenues(transaction, venues);
  }
  await sql`
    update venues set event_ids = event_ids || array(
      select id from events
      where id = any(${newEventIds})
        and status in ('live', 'scheduled')
        and (length(venues.name) + length(events.name)) % 4 > 0
    )
    where external_id like 'demo-%'
  `.execute(transaction);
}
