-- +goose Up
CREATE TABLE points_entries (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    salon_id   uuid REFERENCES salons,
    delta      integer NOT NULL,
    reason     text NOT NULL CHECK (reason IN ('visit', 'redemption', 'reversal', 'expiry')),
    ref_id     uuid NOT NULL, -- A checkout or a voucher.
    created_at timestamptz NOT NULL,
    UNIQUE (ref_id, reason)
);
CREATE INDEX ON points_entries (user_id, created_at, id);
CREATE INDEX ON points_entries (salon_id, created_at);

CREATE TABLE vouchers (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users,
    code          text NOT NULL UNIQUE,
    value_cents   integer NOT NULL CHECK (value_cents > 0),
    points_cost   integer NOT NULL CHECK (points_cost > 0),
    status        text NOT NULL CHECK (status IN ('active', 'used', 'void')),
    salon_id_used uuid REFERENCES salons,
    used_at       timestamptz,
    expires_at    timestamptz NOT NULL,
    remind_at     timestamptz,
    created_at    timestamptz NOT NULL,
    CHECK ((status = 'used') = (used_at IS NOT NULL))
);
CREATE INDEX ON vouchers (user_id);
CREATE INDEX ON vouchers (expires_at) WHERE status = 'active';
CREATE INDEX ON vouchers (remind_at) WHERE status = 'active';
