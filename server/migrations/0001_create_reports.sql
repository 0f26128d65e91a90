CREATE TABLE reports (
    id                uuid PRIMARY KEY,
    item_id           text NOT NULL,
    category          text NOT NULL,
    note              text NOT NULL,
    lang              text NOT NULL,
    app_version       text NOT NULL,
    client_created_at timestamptz NOT NULL,
    received_at       timestamptz NOT NULL
);
