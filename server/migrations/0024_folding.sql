-- The same letters as `fold` in the contract. The earlier version left ß, æ, œ and a few others as they were.
create function folded(letters text) returns text language sql immutable parallel safe
return replace(replace(replace(replace(
  translate(
    normalize(lower(regexp_replace(normalize(letters, nfkd), '[\u0300-\u036f]', '', 'g')), nfc),
    'ðøđħıłŧƒ', 'dodhiltf'),
  'ß', 'ss'), 'æ', 'ae'), 'þ', 'th'), 'œ', 'oe');

create or replace function folded_words(words text) returns text language sql immutable parallel safe
return case when octet_length(words) = char_length(words) then regexp_replace(lower(words), '[[:punct:]]', ' ', 'g')
else regexp_replace(
  regexp_replace(folded(words), '[[:punct:]]', ' ', 'g'),
  '[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]', ' \& ', 'g') end;

-- Writing a text again makes its stored words anew.
update messages set text = text where octet_length(text) > char_length(text);
reindex index users_searchable_idx;
