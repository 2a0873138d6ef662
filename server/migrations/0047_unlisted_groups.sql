alter table listed_groups add column unlisted boolean not null default false;
