-- +goose Up
CREATE TABLE bookings (
    id             uuid PRIMARY KEY,
    user_id        uuid REFERENCES users, -- NULL for a walk-in or phone booking.
    salon_id       uuid NOT NULL REFERENCES salons,
    service_id     uuid NOT NULL REFERENCES services,
    service_name   text NOT NULL,
    price_cents    integer NOT NULL,
    start_at       timestamptz NOT NULL,
    end_at         timestamptz NOT NULL,
    status         text NOT NULL CHECK (status IN ('requested', 'confirmed', 'declined', 'cancelled', 'completed', 'no_show')),
    offer_claim_id uuid REFERENCES offer_claims,
    offer_cents    integer NOT NULL,
    voucher_id     uuid REFERENCES vouchers,
    voucher_cents  integer NOT NULL,
    try_on_id      uuid REFERENCES try_ons ON DELETE SET NULL,
    design         jsonb,
    note           text NOT NULL,
    guest_name     text NOT NULL,
    guest_phone    text NOT NULL,
    cancel_reason  text NOT NULL,
    remind_at      timestamptz,
    created_at     timestamptz NOT NULL,
    CHECK (end_at > start_at AND end_at - start_at <= interval '8 hours')
);
CREATE INDEX ON bookings (salon_id, start_at) INCLUDE (end_at, status, id);
CREATE INDEX ON bookings (user_id, start_at, id);
CREATE INDEX ON bookings (start_at) WHERE status = 'requested';
CREATE INDEX ON bookings (remind_at) WHERE status = 'confirmed' AND remind_at IS NOT NULL;
CREATE INDEX ON bookings (try_on_id) WHERE try_on_id IS NOT NULL;
-- An open booking reserves its voucher and offer claim. Any other status releases them.
CREATE UNIQUE INDEX ON bookings (voucher_id) WHERE voucher_id IS NOT NULL AND status IN ('requested', 'confirmed');
CREATE UNIQUE INDEX ON bookings (offer_claim_id) WHERE offer_claim_id IS NOT NULL AND status IN ('requested', 'confirmed');
