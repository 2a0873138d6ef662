-- The same words as before. Plain ASCII, the usual case, now skips the steps that cannot change it.
create or replace function folded_words(words text) returns text language sql immutable parallel safe
return case when octet_length(words) = char_length(words) then regexp_replace(lower(words), '[[:punct:]]', ' ', 'g')
else regexp_replace(
  regexp_replace(
    translate(lower(normalize(regexp_replace(normalize(words, nfkd), '[\u0300-\u036f]', '', 'g'), nfc)), 'łøđı', 'lodi'),
    '[[:punct:]]', ' ', 'g'),
  '[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]', ' \& ', 'g') end;
