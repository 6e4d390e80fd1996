-- +goose Up
CREATE EXTENSION IF NOT EXISTS cube;

-- Euclidean distance between points on the unit sphere sorts like great-circle distance.
CREATE FUNCTION to_unit_sphere(lat double precision, lng double precision) RETURNS cube
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE salons (
    id                 uuid PRIMARY KEY,
    external_id        text NOT NULL UNIQUE,
    name               text NOT NULL,
    address            text NOT NULL,
    city               text NOT NULL,
    state              text NOT NULL,
    postcode           text NOT NULL,
    phone              text NOT NULL,
    lat                double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng                double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    timezone           text NOT NULL,
    hours              jsonb NOT NULL,
    closures           jsonb NOT NULL,
    photo_ids          jsonb NOT NULL,
    slot_capacity      integer NOT NULL CHECK (slot_capacity >= 1),
    auto_confirm       boolean NOT NULL,
    payment_account_id text NOT NULL,
    active             boolean NOT NULL,
    search_text        text NOT NULL,
    search_vector      tsvector GENERATED ALWAYS AS (to_tsvector('simple', search_text)) STORED,
    position           cube GENERATED ALWAYS AS (to_unit_sphere(lat, lng)) STORED,
    created_at         timestamptz NOT NULL
);
CREATE INDEX ON salons USING gist (position);
CREATE INDEX ON salons USING gin (search_vector);
CREATE INDEX ON salons (name, id);

CREATE TABLE services (
    id           uuid PRIMARY KEY,
    salon_id     uuid NOT NULL REFERENCES salons,
    name         text NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min BETWEEN 5 AND 480),
    price_cents  integer NOT NULL CHECK (price_cents >= 0),
    archived_at  timestamptz,
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON services (salon_id);
