-- +goose Up
CREATE TABLE notifications (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users,
    type          text NOT NULL,
    subject_id    uuid NOT NULL,
    actor_id      uuid REFERENCES users,
    params        jsonb NOT NULL,
    read_at       timestamptz,
    deliver_at    timestamptz, -- NULL once delivery has ended.
    attempt_count integer NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (deliver_at) WHERE deliver_at IS NOT NULL;

CREATE TABLE outgoing_mails (
    id            uuid PRIMARY KEY,
    recipient     text NOT NULL,
    subject       text NOT NULL,
    text          text NOT NULL,
    html          text NOT NULL,
    deliver_at    timestamptz NOT NULL,
    attempt_count integer NOT NULL,
    created_at    timestamptz NOT NULL
);
