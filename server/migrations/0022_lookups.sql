-- Either index now finds one membership at once, so it does not matter which a prepared plan chose.
create index on members (user_id, conversation_id);
drop index members_user_id_idx;

-- People in the order in which a search lists them.
create index on users (name, id);
