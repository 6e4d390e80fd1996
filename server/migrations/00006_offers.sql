-- +goose Up
CREATE TABLE offers (
    id                uuid PRIMARY KEY,
    salon_id          uuid NOT NULL REFERENCES salons,
    title             text NOT NULL,
    description       text NOT NULL,
    kind              text NOT NULL CHECK (kind IN ('standard', 'flash')),
    discount_pct      integer CHECK (discount_pct BETWEEN 1 AND 100),
    discount_cents    integer CHECK (discount_cents > 0),
    starts_at         timestamptz NOT NULL,
    ends_at           timestamptz NOT NULL CHECK (ends_at >= starts_at),
    max_claims        integer,
    claim_count       integer NOT NULL CHECK (claim_count <= max_claims),
    portfolio_item_id uuid REFERENCES portfolio_items ON DELETE SET NULL,
    announced_at      timestamptz,
    created_at        timestamptz NOT NULL,
    CHECK (num_nonnulls(discount_pct, discount_cents) = 1)
);
CREATE INDEX ON offers (salon_id, ends_at);
CREATE INDEX ON offers (ends_at, id);
CREATE INDEX ON offers (portfolio_item_id) WHERE portfolio_item_id IS NOT NULL;

CREATE TABLE offer_claims (
    id             uuid PRIMARY KEY,
    offer_id       uuid NOT NULL REFERENCES offers,
    user_id        uuid NOT NULL REFERENCES users,
    salon_id       uuid NOT NULL REFERENCES salons,
    status         text NOT NULL CHECK (status IN ('claimed', 'used')),
    title          text NOT NULL,
    discount_pct   integer,
    discount_cents integer,
    expires_at     timestamptz NOT NULL,
    created_at     timestamptz NOT NULL,
    UNIQUE (user_id, offer_id)
);
