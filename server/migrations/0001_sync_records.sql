-- Every key starts with the account, so the tables can be sharded by it.
-- Receipts and other bigint times are microseconds since 1970.

CREATE TABLE accounts (
  account uuid PRIMARY KEY,
  newest_receipt bigint NOT NULL DEFAULT 0,
  -- The receipt of the latest erasure. Marks from before it are refused.
  erased_at bigint
);

-- Each receipt that was once an account's newest. A restored database lacks the later ones.
CREATE TABLE marks (
  account uuid NOT NULL,
  receipt bigint NOT NULL,
  PRIMARY KEY (account, receipt)
);

-- Tablets compare versions bytewise, hence the "C" collation.
CREATE TABLE records (
  account uuid NOT NULL,
  receipt bigint NOT NULL,
  purge_at bigint,
  generation integer NOT NULL,
  ink_seen integer,
  id text COLLATE "C" NOT NULL,
  kind text NOT NULL,
  parent_id text COLLATE "C",
  updated_at text COLLATE "C" NOT NULL,
  rev text COLLATE "C" NOT NULL,
  deleted_at text,
  body text,
  PRIMARY KEY (account, id)
);

CREATE UNIQUE INDEX records_by_receipt ON records (account, receipt);
CREATE INDEX records_by_parent ON records (account, parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX records_to_purge ON records (account, purge_at) WHERE purge_at IS NOT NULL;

-- Statistics would say that an account newer than they are is empty, and the planner would then
-- scan all of it for each id. Without them it always takes the index that fits.
ALTER TABLE records ALTER account SET STATISTICS 0;
