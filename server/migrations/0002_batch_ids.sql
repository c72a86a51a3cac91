-- The batch in which this version was pushed. Its sender need not be sent it in full.
ALTER TABLE records ADD COLUMN batch_id uuid;
