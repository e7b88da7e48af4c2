-- +goose Up
-- The polling state of each publisher. A worker claims a due time by moving it into the future,
-- so the work of a killed process becomes due again by itself.
CREATE TABLE feeds (
    publisher_id    text COLLATE "C" PRIMARY KEY REFERENCES publishers (id),
    settings_hash   text NOT NULL,
    etag            text NOT NULL DEFAULT '',
    last_modified   text NOT NULL DEFAULT '',
    document_hash   text NOT NULL DEFAULT '',
    poll_due_at     timestamptz NOT NULL,
    logo_due_at     timestamptz NOT NULL,
    pages_resume_at timestamptz,
    failure_count   integer NOT NULL DEFAULT 0,
    last_parsed_at  timestamptz,
    last_success_at timestamptz,
    last_error      text NOT NULL DEFAULT '',
    last_error_at   timestamptz
);

-- What the collector knows about an article beyond what readers see. The row outlives its
-- article as a tombstone, so that a purged item does not return as new.
CREATE TABLE feed_items (
    article_id         text COLLATE "C" PRIMARY KEY,
    publisher_id       text COLLATE "C" NOT NULL,
    revision           integer NOT NULL,
    fingerprint        text NOT NULL,
    feed_metadata      jsonb NOT NULL,
    page_metadata      jsonb NOT NULL,
    is_body_from_page  boolean NOT NULL,
    page_due_at        timestamptz,
    page_attempt_count integer NOT NULL,
    -- Set on a tombstone only: the time of the purge, or of a later feed document that listed the item.
    last_listed_at     timestamptz
);

CREATE INDEX feed_items_by_page_due ON feed_items (publisher_id, page_due_at) WHERE page_due_at IS NOT NULL;
CREATE INDEX feed_items_tombstones ON feed_items (publisher_id, last_listed_at) WHERE last_listed_at IS NOT NULL;

-- The hash of every guid and link under which an article has been listed.
CREATE TABLE item_keys (
    key        text COLLATE "C" PRIMARY KEY,
    article_id text COLLATE "C" NOT NULL REFERENCES feed_items (article_id) ON DELETE CASCADE
);

CREATE INDEX item_keys_by_article ON item_keys (article_id);

-- +goose Down
DROP TABLE item_keys, feed_items, feeds;
