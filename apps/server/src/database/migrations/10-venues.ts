export default /* sql */ `
create extension if not exists cube;

-- A point on the unit sphere. Straight-line distances between such points sort like distances
-- over the surface, also across the poles and the 180th meridian.
create function get_sphere_point(lat double precision, lng double precision) returns cube
immutable parallel safe
return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

create table venues (
  id uuid primary key default gen_random_uuid(),
  external_id text unique,
  name text not null,
  address_line text not null,
  postcode text,
  city text,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  event_ids uuid[] not null default '{}',
  postcode_key text collate "C"
    generated always as (lower(regexp_replace(postcode, '[^A-Za-z0-9]', '', 'g'))) stored,
  -- The folded name, address, postcode and city.
  search_text text not null,
  row_version integer not null default 1
);
create index on venues using gist (get_sphere_point(lat, lng));
create index on venues (postcode_key);
create index on venues (name, id);
create index on venues using gin (search_text gin_trgm_ops);

-- Cities and postcodes. The id is a city's GeoNames id, or a country code and a postcode.
create table locations (
  id text collate "C" primary key,
  name text not null,
  region text,
  country_code text not null,
  lat double precision not null,
  lng double precision not null,
  population integer not null,
  -- The key of the name, then those of the alternate names.
  search_keys text[] not null
);

-- Prominence is the size class (0 to 3), plus 4 for a name that is not an alternate.
create view derived_location_keys as
select
  id as location_id,
  search_key collate "C" as search_key,
  width_bucket(population, array[10000, 100000, 1000000]) + 4 * (ordinality = 1)::integer
    as prominence
from locations, unnest(search_keys) with ordinality as keys (search_key, ordinality);

-- The view's rows, stored for their index. A search reads the first few matches of each
-- prominence, however many names start with the query.
create table location_keys (
  location_id text collate "C" not null,
  search_key text collate "C" not null,
  prominence integer not null,
  primary key (prominence, search_key, location_id)
);

-- Has a row once the cities that ship with the server are in locations.
create table bundled_cities_marker (
  is_loaded boolean primary key check (is_loaded)
);
`;
