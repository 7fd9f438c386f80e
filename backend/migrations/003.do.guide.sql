CREATE TABLE guide_articles (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  topic text NOT NULL,
  -- [{order, text, imageId}]
  steps jsonb NOT NULL,
  warning_text text NOT NULL,
  published boolean NOT NULL,
  updated_at timestamptz NOT NULL
);
