-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text UNIQUE, -- NULL after the purge.
    display_name          text NOT NULL,
    phone                 text NOT NULL,
    role                  text NOT NULL CHECK (role IN ('customer', 'staff', 'admin')),
    salon_id              uuid REFERENCES salons,
    points_balance        integer NOT NULL CHECK (points_balance >= 0),
    language              text NOT NULL,
    push_bookings         boolean NOT NULL,
    push_rewards          boolean NOT NULL,
    push_offers           boolean NOT NULL,
    deletion_requested_at timestamptz,
    created_at            timestamptz NOT NULL,
    CHECK ((role = 'staff') = (salon_id IS NOT NULL))
);
CREATE INDEX ON users (salon_id) WHERE salon_id IS NOT NULL;
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL AND email IS NOT NULL;

CREATE TABLE sessions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users,
    push_token    text UNIQUE,
    push_platform text NOT NULL,
    expires_at    timestamptz NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hmac     bytea NOT NULL,
    attempt_count integer NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash    text PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at  timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    user_id      uuid NOT NULL,
    key          text NOT NULL,
    request_hash bytea NOT NULL,
    resource_id  uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

CREATE TABLE favourites (
    user_id    uuid NOT NULL REFERENCES users,
    salon_id   uuid NOT NULL REFERENCES salons,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, salon_id)
);
CREATE INDEX ON favourites (salon_id);
