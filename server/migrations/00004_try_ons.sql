-- +goose Up
CREATE TABLE designs (
    id         uuid PRIMARY KEY,
    name       text NOT NULL UNIQUE,
    style      text NOT NULL,
    shapes     jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE try_ons (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    source_media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    result_media_id uuid NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
    design_id       uuid NOT NULL REFERENCES designs,
    shape           text NOT NULL,
    length          text NOT NULL,
    nail_boxes      jsonb NOT NULL,
    expires_at      timestamptz, -- NULL while the try-on is saved.
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON try_ons (user_id, created_at, id);
CREATE INDEX ON try_ons (source_media_id);
