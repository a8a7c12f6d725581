-- Up Migration

-- Countries and municipalities. A country has no name: the name comes from its towns.
CREATE TABLE areas (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Where areas overlap, the lowest precedence wins, then the smallest area.
  precedence smallint NOT NULL,
  -- Identifies an operator's import. Null for the default data.
  source text,
  country_code text NOT NULL,
  main_language text NOT NULL,
  name text,
  -- Names by language code, or null.
  translations jsonb,
  size_deg2 real NOT NULL,
  -- An index on PostgreSQL's own box type is searched in half the time of one on a PostGIS geometry.
  bounds box GENERATED ALWAYS AS (box(geom)) STORED,
  geom geometry(MultiPolygon, 4326) NOT NULL
);
CREATE INDEX areas_bounds_index ON areas USING gist (bounds);

-- `areas`, cut into small polygons. The columns are repeated so that a lookup needs no join.
CREATE TABLE area_pieces (
  area_id integer NOT NULL REFERENCES areas ON DELETE CASCADE,
  precedence smallint NOT NULL,
  size_deg2 real NOT NULL,
  country_code text NOT NULL,
  main_language text NOT NULL,
  name text,
  translations jsonb,
  bounds box GENERATED ALWAYS AS (box(geom)) STORED,
  geom geometry(Geometry, 4326) NOT NULL
);
CREATE INDEX area_pieces_area_id_index ON area_pieces (area_id);
CREATE INDEX area_pieces_bounds_index ON area_pieces USING gist (bounds);

-- For each cell of a worldwide grid, the towns that can be the answer somewhere in that cell.
CREATE TABLE town_candidates (
  -- The town's position on the unit sphere.
  x double precision NOT NULL,
  y double precision NOT NULL,
  z double precision NOT NULL,
  -- A position belongs to the town with the lowest distance / weight.
  weight double precision NOT NULL,
  cell_id integer NOT NULL,
  country_code text NOT NULL,
  name text NOT NULL,
  translations jsonb
);
CREATE INDEX town_candidates_cell_id_index ON town_candidates (cell_id);

-- The towns from which municipalities take the translations that they lack. Lookups do not read it.
CREATE TABLE translated_towns (
  name text NOT NULL,
  translations jsonb NOT NULL,
  geom geometry(Point, 4326) NOT NULL
);
CREATE INDEX translated_towns_geom_index ON translated_towns USING gist (geom);

-- Down Migration

DROP TABLE translated_towns, town_candidates, area_pieces, areas;
