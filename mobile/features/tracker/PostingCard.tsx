import { useState } from 'react';
import type { ReactElement } from 'react';

import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import AppText from '@/common/text/AppText';
import Markdown from '@/common/text/markdown/Markdown';

interface PostingCardProps {
  posting: string;
  isMarkdown: boolean;
}

const PostingCard = ({ posting, isMarkdown }: PostingCardProps): ReactElement => {
  const [open, setOpen] = useState(false);
  const text = isMarkdown ? <Markdown source={posting} /> : <AppText selectable>{posting}</AppText>;

  return (
    <Card className={open ? 'gap-1 pt-2' : 'py-2'}>
      <Row
        bare
        icon="reader-outline"
        title={open ? 'Hide the posting' : 'Read the posting'}
        detail="Kept here, even after it closes"
        onPress={() => setOpen(!open)}
      />
      {open && text}
    </Card>
  );
};

export default PostingCard;
