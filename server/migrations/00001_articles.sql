-- +goose Up
CREATE TABLE publishers (
    id       text COLLATE "C" PRIMARY KEY,
    name     text NOT NULL,
    language text NOT NULL CHECK (language IN ('uk', 'en', 'ru')),
    feed_url text NOT NULL,
    logo_id  text,
    enabled  boolean NOT NULL,
    added_at timestamptz(3) NOT NULL
);

-- The "C" collation orders ids by byte, as the API promises, whatever the database's locale.
CREATE TABLE articles (
    id           text COLLATE "C" PRIMARY KEY,
    publisher_id text COLLATE "C" NOT NULL REFERENCES publishers (id),
    rubric_id    text COLLATE "C" NOT NULL,
    title        text NOT NULL CHECK (title <> ''),
    summary      text COMPRESSION lz4 NOT NULL,
    body_html    text COMPRESSION lz4,
    body_status  text NOT NULL CHECK (body_status IN ('pending', 'ready', 'unavailable')),
    image_id     text,
    link         text COLLATE "C" NOT NULL,
    tags         text[] COLLATE "C" NOT NULL,
    published_at timestamptz(3) NOT NULL,
    fetched_at   timestamptz(3) NOT NULL,
    updated_at   timestamptz(3) NOT NULL
);

CREATE INDEX articles_list_order ON articles (published_at DESC, id);
-- Each of these two includes the other's column, so that a filter on both reads no table row to reject it.
CREATE INDEX articles_by_publisher ON articles (publisher_id, published_at DESC, id) INCLUDE (rubric_id);
CREATE INDEX articles_by_rubric ON articles (rubric_id, published_at DESC, id) INCLUDE (publisher_id);
CREATE INDEX articles_by_update ON articles (updated_at, published_at) INCLUDE (id);
-- The second column lets the index itself intersect a common tag with a rubric.
-- Every tag search reads the whole pending list, so it is kept small (kilobytes).
CREATE INDEX articles_by_tag ON articles USING gin (tags, (ARRAY[rubric_id])) WITH (gin_pending_list_limit = 256);

-- With the default sample the planner overestimates rare tags and scans articles_list_order for them.
ALTER TABLE articles ALTER COLUMN tags SET STATISTICS 500;
-- Frequent vacuums keep the visibility map current, which index-only scans need.
ALTER TABLE articles SET (
    autovacuum_vacuum_scale_factor = 0.02,
    autovacuum_vacuum_insert_scale_factor = 0.02,
    autovacuum_analyze_scale_factor = 0.02
);

-- The single row that issues articles.updated_at in commit order.
CREATE TABLE article_clock (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    issued_at    timestamptz(3) NOT NULL
);
INSERT INTO article_clock (issued_at) VALUES (now());

-- +goose Down
DROP TABLE article_clock, articles, publishers;
