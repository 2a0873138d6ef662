-- Of the source's row as it was last read. A row with the same one need not be read again.
alter table imported_listings add column fingerprint text;
