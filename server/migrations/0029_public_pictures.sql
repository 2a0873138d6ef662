alter table media
  drop constraint media_type_check,
  add check (type in ('image', 'video', 'clip', 'document', 'file'));

-- A picture is public only while a profile or a page shows it. A profile photo is always its account's own upload.
create function is_on_show(picture media) returns boolean language sql stable as $$
  select exists (select from users where id = picture.owner_id and avatar_url = picture.url)
    or exists (select from organisations where logo_url = picture.url or cover_url = picture.url)
$$;

-- Its arguments name the table's columns that hold pictures.
create function unpublish_pictures() returns trigger language plpgsql as $$
declare
  urls text[] := array(select value from jsonb_each_text(to_jsonb(old)) where key = any(tg_argv));
begin
  -- Held first, so that a use that is being stored at this moment is seen below.
  perform from media where url = any(urls) order by url for no key update;
  update media set is_public = false where url = any(urls) and not is_on_show(media);
  return null;
end $$;

create trigger unpublish_pictures after update of avatar_url on users for each row
  when (old.avatar_url is not null and old.avatar_url is distinct from new.avatar_url)
  execute function unpublish_pictures('avatar_url');
create trigger unpublish_pictures after update of logo_url, cover_url or delete on organisations for each row
  when (old.logo_url is not null or old.cover_url is not null)
  execute function unpublish_pictures('logo_url', 'cover_url');

update media set is_public = false where is_public and not is_on_show(media);
