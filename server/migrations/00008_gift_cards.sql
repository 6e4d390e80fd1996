-- +goose Up
CREATE TABLE payments (
    id             uuid PRIMARY KEY,
    gift_card_id   uuid NOT NULL UNIQUE, -- No foreign key: a payment outlives its unpaid gift card.
    salon_id       uuid NOT NULL REFERENCES salons,
    purchaser_id   uuid NOT NULL REFERENCES users,
    amount_cents   integer NOT NULL CHECK (amount_cents > 0),
    refunded_cents integer NOT NULL,
    status         text NOT NULL CHECK (status IN ('pending', 'failed', 'paid', 'expired', 'refunded')),
    processor_ref  text NOT NULL,
    checkout_url   text NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX ON payments (purchaser_id, created_at);
CREATE INDEX ON payments (created_at) WHERE status IN ('pending', 'failed');

CREATE TABLE gift_cards (
    id            uuid PRIMARY KEY,
    salon_id      uuid NOT NULL REFERENCES salons,
    payment_id    uuid NOT NULL UNIQUE REFERENCES payments,
    purchaser_id  uuid NOT NULL REFERENCES users,
    owner_id      uuid NOT NULL REFERENCES users,
    sender_id     uuid REFERENCES users,
    sent_at       timestamptz,
    message       text NOT NULL,
    code          text NOT NULL UNIQUE,
    initial_cents integer NOT NULL,
    balance_cents integer NOT NULL CHECK (balance_cents BETWEEN 0 AND initial_cents),
    status        text NOT NULL CHECK (status IN ('pending_payment', 'active', 'depleted', 'refunded')),
    created_at    timestamptz NOT NULL,
    CHECK ((status = 'active') = (balance_cents > 0))
);
CREATE INDEX ON gift_cards (owner_id, created_at, id);
CREATE INDEX ON gift_cards (salon_id);
CREATE INDEX ON gift_cards (sender_id) WHERE sender_id IS NOT NULL;
CREATE INDEX ON gift_cards (created_at) WHERE status = 'pending_payment';

CREATE TABLE gift_card_txns (
    id           uuid PRIMARY KEY,
    gift_card_id uuid NOT NULL REFERENCES gift_cards,
    delta_cents  integer NOT NULL,
    reason       text NOT NULL CHECK (reason IN ('purchase', 'checkout', 'reversal', 'refund')),
    ref_id       uuid NOT NULL, -- A payment or a checkout.
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON gift_card_txns (gift_card_id);
