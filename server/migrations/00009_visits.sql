-- +goose Up
CREATE TABLE checkin_codes (
    code       text PRIMARY KEY,
    salon_id   uuid NOT NULL REFERENCES salons,
    rotates_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON checkin_codes (salon_id, rotates_at);

CREATE TABLE visits (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users,
    salon_id           uuid NOT NULL REFERENCES salons,
    booking_id         uuid UNIQUE REFERENCES bookings,
    local_date         date NOT NULL,
    status             text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    amount_cents       integer,
    points_awarded     integer NOT NULL,
    unrecovered_points integer NOT NULL CHECK (unrecovered_points >= 0),
    decided_by         uuid REFERENCES users,
    expires_at         timestamptz NOT NULL,
    created_at         timestamptz NOT NULL,
    UNIQUE (user_id, salon_id, local_date)
);
CREATE INDEX ON visits (salon_id, local_date);
CREATE INDEX ON visits (salon_id, expires_at) WHERE status = 'pending';

CREATE TABLE checkouts (
    id              uuid PRIMARY KEY,
    salon_id        uuid NOT NULL REFERENCES salons,
    staff_id        uuid NOT NULL REFERENCES users,
    visit_id        uuid REFERENCES visits,
    offer_claim_id  uuid REFERENCES offer_claims,
    voucher_id      uuid REFERENCES vouchers,
    gift_card_id    uuid REFERENCES gift_cards,
    bill_cents      integer NOT NULL,
    offer_cents     integer NOT NULL CHECK (offer_cents >= 0),
    voucher_cents   integer NOT NULL CHECK (voucher_cents >= 0),
    gift_card_cents integer NOT NULL CHECK (gift_card_cents >= 0),
    points_awarded  integer NOT NULL CHECK (points_awarded >= 0),
    points_withheld integer NOT NULL CHECK (points_withheld >= 0),
    voided_at       timestamptz,
    created_at      timestamptz NOT NULL,
    CHECK (offer_cents + voucher_cents + gift_card_cents <= bill_cents)
);
CREATE INDEX ON checkouts (salon_id, created_at, id);
CREATE INDEX ON checkouts (gift_card_id) WHERE gift_card_id IS NOT NULL;
CREATE UNIQUE INDEX ON checkouts (visit_id) WHERE visit_id IS NOT NULL AND voided_at IS NULL;
CREATE UNIQUE INDEX ON checkouts (voucher_id) WHERE voucher_id IS NOT NULL AND voided_at IS NULL;
CREATE UNIQUE INDEX ON checkouts (offer_claim_id) WHERE offer_claim_id IS NOT NULL AND voided_at IS NULL;
