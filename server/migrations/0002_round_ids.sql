-- The round of pushes that brought this version. Its sender need not be sent it in full.
ALTER TABLE records ADD COLUMN round_id uuid;
