alter table users add column email_enabled boolean not null default true;

-- Every mail to an account carries its token, so it is stored as it is. It can only turn mail off.
alter table users add column unsubscribe_token uuid not null unique default gen_random_uuid();

-- Google Play subscriptions that were given up on may have resumed from a pause.
update store_purchases set check_at = premium_until where store = 'play' and check_at is null;
