-- One row per provider fetch for a 0.1° grid cell. payload is gzip-compressed JSON.
CREATE TABLE source_entries (
    source     text        NOT NULL,
    origin     text        NOT NULL,
    lat_index  smallint    NOT NULL,
    lon_index  smallint    NOT NULL,
    fetched_at timestamptz NOT NULL,
    payload    bytea       NOT NULL,
    PRIMARY KEY (lat_index, lon_index, source, origin, fetched_at)
);

CREATE INDEX source_entries_fetched_at_index ON source_entries (fetched_at);

-- upi_by_type is an empty object when the state's provider calls failed.
CREATE TABLE pollen_map_states (
    origin      text        NOT NULL,
    utc_date    date        NOT NULL,
    state_code  text        NOT NULL,
    upi_by_type jsonb       NOT NULL,
    computed_at timestamptz NOT NULL,
    PRIMARY KEY (origin, utc_date, state_code)
);

CREATE TABLE provider_calls (
    provider   text   NOT NULL,
    utc_date   date   NOT NULL,
    call_count bigint NOT NULL CHECK (call_count >= 0),
    PRIMARY KEY (provider, utc_date)
);
