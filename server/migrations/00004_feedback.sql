-- +goose Up
CREATE TABLE feedback_messages (
    id                 text COLLATE "C" PRIMARY KEY,
    type               text NOT NULL CHECK (type IN ('source', 'idea', 'problem')),
    text               text NOT NULL,
    source_url         text,
    received_at        timestamptz(3) NOT NULL,
    mailed_at          timestamptz(3),
    mail_attempt_count integer NOT NULL,
    mail_due_at        timestamptz NOT NULL
);

CREATE INDEX feedback_messages_unmailed ON feedback_messages (mail_due_at) WHERE mailed_at IS NULL;

-- +goose Down
DROP TABLE feedback_messages;
