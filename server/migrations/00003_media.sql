-- +goose Up
CREATE TABLE media (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL, -- A user for hand and try_on; a salon for portfolio and salon.
    purpose    text NOT NULL CHECK (purpose IN ('hand', 'try_on', 'portfolio', 'salon')),
    width_px   integer NOT NULL,
    height_px  integer NOT NULL,
    expires_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id);
CREATE INDEX ON media (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE portfolio_items (
    id         uuid PRIMARY KEY,
    salon_id   uuid NOT NULL REFERENCES salons,
    media_id   uuid NOT NULL UNIQUE REFERENCES media,
    caption    text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON portfolio_items (salon_id);
