-- +goose Up
-- The images recorded during collection. The media route serves no others.
CREATE TABLE images (
    id           text COLLATE "C" PRIMARY KEY,
    publisher_id text COLLATE "C" NOT NULL,
    source_url   text NOT NULL,
    -- The publication time of the newest article that shows the image.
    published_at timestamptz NOT NULL,
    -- After a failed download, the outlet is not asked again before this time.
    retry_at     timestamptz,
    -- The last failure was a missing or unusable image rather than an outage.
    is_not_found boolean NOT NULL
);

CREATE INDEX images_by_publication ON images (published_at);

-- +goose Down
DROP TABLE images;
