import { sql } from 'kysely';

import type { TestServer } from '../test-server';

/** Lengthens every name in the demo data and removes every photo. Call it before any request. */
export async function applyLongNames({ database }: TestServer) {
  await sql`
    update fighters set photo_url = null, nickname = 'The Dagestani Nightmare',
      name = case when length(name) % 2 = 0 then 'Abdul-Kareem Nurmagomedov'
        else 'Marcos Rogério dos Santos Jr.' end;
    update events set image_url = null, venue = 'Etihad Arena and Convention Centre',
      city = 'Santiago de Compostela',
      name = 'Road to the World ' || split_part(name, ':', 1) || ': Nurmagomedov vs dos Santos 2';
    update articles set image_url = null,
      title = title || ', as Nurmagomedov accepts an intercontinental rematch';
    update videos set image_url = null, title = 'Nurmagomedov vs dos Santos 2: ' || title;
    update promotions set name = name || ' World Championships';
    update galleries set title = title || ': backstage with Konstantinopoulos';
    update presenters set photo_urls = '{}', name = name || ' Konstantinopoulos',
      hometown = 'Santiago de Compostela, Spain';
    update venues set name = name || ' Sportsbar and Microbrewery',
      address_line = address_line || ', Northumberland Shopping Centre';
    update ticket_tiers set name = name || ' with cageside hospitality',
      price_minor = price_minor * 20;
    update contests set name = name || ' Intercontinental Challenge';
    update users set display_name = left(display_name || ' the Undisputed Forecaster', 30);
  `.execute(database);
}
